import {TEXT_STYLES} from '../../assets/typography';
import {getLevelRange} from '../../rules/levelRange';
import AppText from './AppText';

const PERCENT_SIGN_SCALE = 0.58;
// The smaller percent sign can make the line taller; a dash beside it must have the same height.
const MIN_HEIGHT_SCALE = 1.12;

function getTone({level, isStale, isCharging}) {
  if (level === null || isStale) {
    return 'secondaryText';
  }
  return getLevelRange(level) === 'low' && !isCharging ? 'error' : 'text';
}

/** The level of a Component (docs/services.md) as a large number, or a dash while it is unknown. */
const LevelText = ({component, variant}) => {
  const textProps = {variant, tone: getTone(component)};
  const {fontSize, lineHeight} = TEXT_STYLES[variant];
  return (
    <AppText {...textProps} style={{minHeight: lineHeight * MIN_HEIGHT_SCALE}}>
      {component.level ?? '—'}
      {component.level !== null && (
        <AppText {...textProps} style={{fontSize: fontSize * PERCENT_SIGN_SCALE}}>
          %
        </AppText>
      )}
    </AppText>
  );
};

export default LevelText;

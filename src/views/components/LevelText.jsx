import {LIMITED_FONT_SCALE, TEXT_STYLES} from '../../assets/typography';
import {getLevelRange} from '../../rules/levelRange';
import AppText from './AppText';

const PERCENT_SIGN_SCALE = 0.58;

function getTone({level, isStale, isCharging}) {
  if (level === null || isStale) {
    return 'secondaryText';
  }
  return getLevelRange(level) === 'low' && !isCharging ? 'error' : 'text';
}

/** The level of a Component (docs/services.md) as a large number, or a dash while it is unknown. */
const LevelText = ({component, variant}) => {
  const textProps = {variant, tone: getTone(component), maxFontSizeMultiplier: LIMITED_FONT_SCALE};
  return (
    <AppText {...textProps}>
      {component.level ?? '—'}
      {component.level !== null && (
        <AppText {...textProps} style={{fontSize: TEXT_STYLES[variant].fontSize * PERCENT_SIGN_SCALE}}>
          %
        </AppText>
      )}
    </AppText>
  );
};

export default LevelText;

import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Spinner from '../../components/Spinner';
import {CONCLUSIONS} from './conclusions';

const BADGE_SIZE = 48;

/** `children` go below the advice. */
const ConclusionCard = ({conclusion, fixActions, children}) => {
  const {icon, tone, sentence, advice, action} = CONCLUSIONS[conclusion];
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.badge}>{icon ? <IconBadge name={icon} tone={tone} size={BADGE_SIZE} /> : <Spinner />}</View>
      <AppText role="heading" aria-live="polite" variant="title">
        {sentence}
      </AppText>
      <AppText tone="secondaryText">{advice}</AppText>
      {children}
      {action && (
        <Button variant={tone === 'success' ? 'tonal' : 'filled'} {...fixActions[action]} style={styles.action} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 6},
  badge: {width: BADGE_SIZE, height: BADGE_SIZE, justifyContent: 'center', marginBottom: 6},
  action: {marginTop: 10},
});

export default ConclusionCard;

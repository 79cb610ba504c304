import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';

const MIN_WIDTH = 136;

const StatisticCard = ({icon, label, value, caption}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <Card accessible style={[styles.card, {flexBasis: MIN_WIDTH * fontScale}]} contentStyle={styles.content}>
      <Icon name={icon} tone="primary" />
      <AppText variant="bodySmall" tone="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" tone="secondaryText">
        {caption}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1},
  content: {gap: 1, paddingRight: 10},
  label: {marginTop: 6},
});

export default StatisticCard;

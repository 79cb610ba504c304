import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import {getToneColors} from './toneColors';

/**
 * The card for an empty, waiting, denied or failed state. `illustration` replaces `icon`, and `children` go below the
 * actions.
 */
const EmptyState = ({
  icon,
  illustration,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  secondaryLabel,
  onSecondaryAction,
  children,
}) => {
  const {backgroundColor, iconColor} = getToneColors(usePalette(), tone);
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.picture}>
        <View style={[styles.halo, {backgroundColor}]} />
        <View style={[styles.disc, {backgroundColor}]}>
          {illustration ?? <Icon name={icon} size={48} color={iconColor} />}
        </View>
      </View>
      <AppText role="heading" aria-live="polite" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondaryText" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {(onAction || onSecondaryAction || children) && (
        <View style={styles.actions}>
          {onAction && <Button label={actionLabel} onPress={onAction} />}
          {onSecondaryAction && <Button variant="text" label={secondaryLabel} onPress={onSecondaryAction} />}
          {children}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: 8, paddingHorizontal: 22, paddingTop: 28, paddingBottom: 24},
  picture: {width: 140, height: 140, alignItems: 'center', justifyContent: 'center', marginBottom: 10},
  halo: {position: 'absolute', width: 140, height: 140, borderRadius: 70, opacity: 0.45},
  disc: {width: 108, height: 108, alignItems: 'center', justifyContent: 'center', borderRadius: 54},
  text: {maxWidth: '100%', textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: 6, marginTop: 12},
});

export default EmptyState;

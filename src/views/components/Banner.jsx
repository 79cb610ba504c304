import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/dimensions';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import {getToneColors} from './toneColors';

const Banner = ({icon, tone = 'warning', title, message, actionLabel, onAction, secondaryLabel, onSecondaryAction}) => {
  const {backgroundColor, iconColor, textColor} = getToneColors(usePalette(), tone);
  const buttonProps = {isCompact: true, variant: 'text', color: textColor};
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        {title ? <AppText variant="heading">{title}</AppText> : null}
        {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        {onAction && (
          <View style={styles.actions}>
            {onSecondaryAction && <Button {...buttonProps} label={secondaryLabel} onPress={onSecondaryAction} />}
            <Button {...buttonProps} label={actionLabel} onPress={onAction} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: 12, padding: 16, borderRadius: CARD_RADIUS},
  content: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -4,
    marginRight: -8,
    marginBottom: -12,
  },
});

export default Banner;

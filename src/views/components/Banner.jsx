import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/dimensions';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import {getToneColors} from './toneColors';

const Banner = ({icon, tone = 'warning', title, message, actionLabel, onAction}) => {
  const {backgroundColor, iconColor, textColor} = getToneColors(usePalette(), tone);
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <AppText variant="heading">{title}</AppText>
        {message ? <AppText variant="bodySmall">{message}</AppText> : null}
        {onAction && (
          <Button
            isCompact
            variant="text"
            label={actionLabel}
            color={textColor}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', gap: 12, padding: 16, borderRadius: CARD_RADIUS},
  content: {flex: 1, gap: 2},
  action: {alignSelf: 'flex-end', marginTop: -4, marginRight: -8, marginBottom: -12},
});

export default Banner;

import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import Icon from './Icon';
import {getToneColors} from './toneColors';

const IconBadge = ({name, tone = 'primary', size = 40}) => {
  const {backgroundColor, iconColor} = getToneColors(usePalette(), tone);
  return (
    <View style={[styles.badge, {width: size, height: size, borderRadius: size * 0.33, backgroundColor}]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={iconColor} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});

export default IconBadge;

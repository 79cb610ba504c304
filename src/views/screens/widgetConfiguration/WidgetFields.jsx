import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectDevice} from '../../../redux/selectors/devices';
import {selectPopupSettings} from '../../../redux/selectors/settings';
import {getComponentKeys} from '../../../rules/device';
import Card from '../../components/Card';
import OptionField from './OptionField';
import {
  APPEARANCE_OPTIONS,
  LAYOUT_OPTIONS,
  NO_CASE_HINT,
  PHOTO_THEME_HINT,
  RESIZE_HINT,
  SIZE_OPTIONS,
} from './widgetOptions';

/** `onChange` receives the changed fields of `config`. */
const WidgetFields = ({config, onChange}) => {
  const hasCase = useSelector(state => getComponentKeys(selectDevice(state, config.deviceId)).includes('case'));
  const isPhotoTheme = useSelector(state => selectPopupSettings(state).theme === 'photo');

  return (
    <Card contentStyle={styles.content}>
      <OptionField
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={config.layout}
        onValueChange={layout => onChange({layout})}
        hint={config.layout === 'case' && !hasCase && NO_CASE_HINT}
      />
      <OptionField
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={config.appearance}
        onValueChange={appearance => onChange({appearance})}
        hint={config.appearance === 'theme' && isPhotoTheme && PHOTO_THEME_HINT}
      />
      <OptionField
        label="Size"
        options={SIZE_OPTIONS}
        value={config.size}
        onValueChange={size => onChange({size})}
        hint={RESIZE_HINT}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 14},
});

export default WidgetFields;

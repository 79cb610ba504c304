import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {CONTROL_RADIUS} from '../../assets/dimensions';
import {countNameCharacters, MAX_NAME_LENGTH, parseDeviceName} from '../../rules/deviceName';
import AppText from './AppText';

/** A device name with its character count and validation error. Enter calls `onSubmit`. */
const NameField = ({value, onChangeText, onSubmit}) => {
  const {error} = parseDeviceName(value);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" tone="secondaryText">
        Name
      </AppText>
      <TextInput
        mode="outlined"
        aria-label="Name"
        value={value}
        error={error !== null}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        outlineStyle={styles.outline}
      />
      <View style={styles.notes}>
        <AppText aria-live="polite" variant="footnote" tone="error" style={styles.error}>
          {error}
        </AppText>
        <AppText variant="footnote" tone="secondaryText">
          {`${countNameCharacters(value)}/${MAX_NAME_LENGTH}`}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  outline: {borderRadius: CONTROL_RADIUS},
  notes: {flexDirection: 'row', gap: 12},
  error: {flex: 1},
});

export default NameField;

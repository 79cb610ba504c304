import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {renameDevice} from '../../../redux/thunks/devices';
import {parseDeviceName} from '../../../rules/deviceName';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NameField from '../../components/NameField';
import {useConfirmation} from '../../hooks/useConfirmation';

const RenameCard = ({device}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [nameText, setNameText] = useState(device.displayName);
  const isChanged = parseDeviceName(nameText).name !== device.displayName;

  usePreventRemove(isChanged, async ({data}) => {
    const isConfirmed = await requestConfirmation({
      icon: 'pencil-outline',
      title: 'Discard the new name?',
      message: "You changed the name but haven't saved it.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  const saveName = async () => {
    const {error} = await dispatch(renameDevice(device.id, nameText));
    if (error === null) {
      Keyboard.dismiss();
    }
  };

  return (
    <Card contentStyle={styles.content}>
      <NameField value={nameText} onChangeText={setNameText} onSubmit={saveName} />
      {isChanged && <Button label="Save name" onPress={saveName} style={styles.saveButton} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: 10},
  saveButton: {marginVertical: 8},
});

export default RenameCard;

import {ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../hooks/usePalette';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

const FADE_DURATION_MS = 150;
const DIALOG_MARGIN = 20;

/** Asks one question. Back and a tap outside call `onCancel`. */
const Dialog = ({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}) => {
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropColor={palette.scrim}
      backdropOpacity={0.62}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onCancel}
      onBackdropPress={onCancel}
      style={[styles.modal, {marginTop: insets.top + DIALOG_MARGIN, marginBottom: insets.bottom + DIALOG_MARGIN}]}
    >
      <View style={[styles.dialog, {backgroundColor: palette.surface}]}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconBadge name={icon} tone={isDestructive ? 'error' : 'primary'} size={52} />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText tone="secondaryText">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'filled'} onPress={onConfirm} />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {alignItems: 'center', marginHorizontal: DIALOG_MARGIN},
  dialog: {flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: 28, overflow: 'hidden'},
  content: {gap: 8, padding: 24, paddingBottom: 10},
  title: {marginTop: 8},
  actions: {gap: 4, paddingHorizontal: 24, paddingVertical: 12},
});

export default Dialog;

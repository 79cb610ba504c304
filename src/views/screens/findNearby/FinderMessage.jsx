import {StyleSheet, View} from 'react-native';
import {FINDER_PALETTE} from '../../../assets/palette';
import {LIMITED_FONT_SCALE} from '../../../assets/typography';
import AppText from '../../components/AppText';
import Button from '../../components/Button';

/** The title is a live region, so TalkBack announces each change of band. `action` holds Button props. */
const FinderMessage = ({title, message, action, children}) => (
  <View style={styles.container}>
    <AppText
      role="heading"
      aria-live="polite"
      variant="display"
      tone="onHeader"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={[styles.title, !message && styles.bandTitle]}
    >
      {title}
    </AppText>
    {message && <AppText style={styles.message}>{message}</AppText>}
    {children}
    {action && <Button isCompact variant="inverseText" style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  // The minimum height keeps the radar still when the phase changes.
  container: {alignItems: 'center', gap: 8, minHeight: 168, paddingBottom: 4},
  title: {textAlign: 'center'},
  bandTitle: {fontSize: 42, lineHeight: 50},
  message: {maxWidth: 340, color: FINDER_PALETTE.secondaryText, textAlign: 'center'},
  action: {marginTop: 6, backgroundColor: FINDER_PALETTE.panel},
});

export default FinderMessage;

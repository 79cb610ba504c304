import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {CONTROL_RADIUS} from '../../assets/dimensions';
import {SnackbarContext} from '../hooks/useSnackbar';

const DISPLAY_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 76;

const SnackbarProvider = ({children}) => {
  const [snackbar, setSnackbar] = useState({key: 0, message: '', isVisible: false});
  // A new key remounts the snackbar, which restarts its timeout.
  const showSnackbar = useCallback(message => setSnackbar(({key}) => ({key: key + 1, message, isVisible: true})), []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={snackbar.key}
        visible={snackbar.isVisible}
        duration={DISPLAY_DURATION_MS}
        onDismiss={() => setSnackbar(current => ({...current, isVisible: false}))}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        {snackbar.message}
      </Snackbar>
    </SnackbarContext>
  );
};

const styles = StyleSheet.create({
  wrapper: {bottom: TAB_BAR_CLEARANCE},
  snackbar: {marginHorizontal: 16, borderRadius: CONTROL_RADIUS},
});

export default SnackbarProvider;

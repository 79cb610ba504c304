import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../assets/dimensions';
import {FINDER_PALETTE} from '../../assets/palette';
import {selectDevice} from '../../redux/selectors/devices';
import {openPermissionSettings} from '../../redux/thunks/phone';
import Header from '../components/Header';
import Countdown from './findNearby/Countdown';
import FinderActions from './findNearby/FinderActions';
import FinderMessage from './findNearby/FinderMessage';
import {PHASE_CONTENT} from './findNearby/phaseContent';
import Radar from './findNearby/Radar';
import SignalReadout from './findNearby/SignalReadout';
import {useFinder} from './findNearby/useFinder';

const MAX_TITLE_NAME_LENGTH = 18;

// A long name in the title's type would push the signal off a small screen.
const getHeaderTitles = name =>
  name.length > MAX_TITLE_NAME_LENGTH ? {title: 'Find Nearby', subtitle: name} : {title: `Find ${name}`};

const FindNearbyScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const device = useSelector(state => selectDevice(state, deviceId));
  const finder = useFinder(deviceId);
  const content = PHASE_CONTENT[finder.phase];
  const colors = content.barCount > 0 ? FINDER_PALETTE[finder.phase] : FINDER_PALETTE.noSignal;
  const secondaryActions = {
    lastSeen: {
      icon: 'map-marker',
      label: 'Open Last Seen',
      onPress: () => navigation.navigate('LastSeen', {deviceId}, {pop: true}),
    },
    settings: {
      icon: 'cog-outline',
      label: 'Open settings',
      onPress: () => dispatch(openPermissionSettings('bluetooth')),
    },
  };

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Header
        {...getHeaderTitles(device.displayName)}
        onBack={navigation.goBack}
        trailing={finder.isRunning && <Countdown remainingSeconds={finder.remainingSeconds} />}
      />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Radar colors={colors} formFactor={device.formFactor} icon={content.icon} pulseMs={content.pulseMs} />
        <View style={styles.column}>
          <FinderMessage
            title={content.title}
            message={content.message}
            action={secondaryActions[content.secondaryAction]}
          >
            {content.barCount > 0 && (
              <SignalReadout
                barCount={content.barCount}
                trend={finder.trend}
                isUncertain={finder.isUncertain}
                color={colors.accent}
              />
            )}
          </FinderMessage>
        </View>
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        <FinderActions finder={finder} labelColor={colors.background} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  scrollContent: {flexGrow: 1, justifyContent: 'center'},
  column: {alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 24},
  footer: {paddingTop: 12, paddingBottom: SCREEN_MARGIN},
});

export default FindNearbyScreen;

import {useDispatch, useSelector} from 'react-redux';
import {getAppleModel} from '../../../protocols/appleModels';
import {selectLastSeenStatus} from '../../../redux/selectors/lastSeen';
import {selectGrants} from '../../../redux/selectors/phone';
import {saveDeviceOptions} from '../../../redux/thunks/devices';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useLastSeenToggle} from '../../hooks/useLastSeenToggle';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

const EAR_DETECTION_NOTES = {
  late: ' This model can take a few seconds to report it.',
  oneSide: ' This model may report it for one side only.',
};

function getAutoPauseDescription({formFactor, modelId}) {
  const trigger = formFactor === 'headphones' ? 'take them off' : 'take an earbud out';
  const note = EAR_DETECTION_NOTES[getAppleModel(modelId)?.earDetectionLimit] ?? '';
  return `Pauses when you ${trigger}, and resumes within 5 minutes.${note}`;
}

const FeatureSwitches = ({device}) => {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const setLastSeenEnabled = useLastSeenToggle(device.id);
  const lastSeenStatus = useSelector(state => selectLastSeenStatus(state, device.id));
  const canNotify = useSelector(state => selectGrants(state).notifications);

  const setLeftBehindEnabled = async leftBehindEnabled => {
    if (!leftBehindEnabled || (await requestPermission('notifications'))) {
      dispatch(saveDeviceOptions(device.id, {leftBehindEnabled}));
    }
  };

  return (
    <RowGroup>
      {device.capabilities.earDetect && (
        <SwitchRow
          icon="pause-circle-outline"
          title="Auto pause"
          description={getAutoPauseDescription(device)}
          value={device.autoPause}
          onValueChange={autoPause => dispatch(saveDeviceOptions(device.id, {autoPause}))}
        />
      )}
      <SwitchRow
        icon="map-marker-outline"
        title="Last seen"
        description={
          lastSeenStatus === 'paused'
            ? 'Inactive while monitoring is paused.'
            : "Saves your phone's location when this device disconnects."
        }
        value={device.lastSeenEnabled}
        onValueChange={setLastSeenEnabled}
      />
      {lastSeenStatus === 'denied' && (
        <LinkRow
          icon="map-marker-off-outline"
          tone="warning"
          title="Allow location"
          description="Last seen is inactive without it."
          onPress={() => requestPermission('location')}
        />
      )}
      {device.capabilities.inCaseDetect && (
        <SwitchRow
          icon="walk"
          title="Left-behind alert"
          description="Warns when you walk away from an earbud that is out of its case. A closed case can't be detected."
          value={device.leftBehindEnabled && canNotify}
          onValueChange={setLeftBehindEnabled}
        />
      )}
    </RowGroup>
  );
};

export default FeatureSwitches;

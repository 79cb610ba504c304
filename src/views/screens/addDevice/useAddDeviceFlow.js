import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDeviceIds} from '../../../redux/selectors/devices';
import {selectPopupSettings} from '../../../redux/selectors/settings';
import {saveDevice} from '../../../redux/thunks/devices';
import {getSuggestedName} from '../../../rules/deviceName';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';
import {useIdentification} from '../identify/useIdentification';

const SCAN_STATE = {step: 'scan', result: null, candidate: null};

function getNextStep({isBonded, uuidProtocol}) {
  if (!isBonded) {
    return 'pairing';
  }
  return uuidProtocol === null ? 'name' : 'identify';
}

/** The state of Add Device. `step` is 'scan', 'pairing', 'identify' or 'name'; `result` is the picked discovery result. */
export function useAddDeviceFlow() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestPermission = usePermissionRequest();
  const needsOverlayOffer = useSelector(
    state => selectDeviceIds(state).length === 0 && selectPopupSettings(state).enabled,
  );
  const [{step, result, candidate}, setFlowState] = useState(SCAN_STATE);
  // By address, so that a typed name survives a return to the scan.
  const [typedNames, setTypedNames] = useState({});
  const nameText = result && (typedNames[result.macAddress] ?? getSuggestedName(result.name));

  // It keeps running until the device is saved, because that keeps the open case from showing the popup.
  const protocol = result?.isBonded ? result.uuidProtocol : null;
  useIdentification({protocol, isEnabled: protocol !== null});

  const pickResult = useCallback(
    pickedResult => setFlowState({step: getNextStep(pickedResult), result: pickedResult, candidate: null}),
    [],
  );

  const saveResult = async () => {
    const {error} = await dispatch(saveDevice({bondedDevice: result, nameText, candidate}));
    if (error !== null) {
      return;
    }
    navigation.popTo('Tabs');
    if (needsOverlayOffer) {
      await requestPermission('overlay');
    }
  };

  return {
    step,
    result,
    candidate,
    nameText,
    pickResult,
    saveResult,
    returnToScan: () => setFlowState(SCAN_STATE),
    setCandidate: newCandidate => setFlowState({step: 'name', result, candidate: newCandidate}),
    setNameText: text => setTypedNames({...typedNames, [result.macAddress]: text}),
  };
}

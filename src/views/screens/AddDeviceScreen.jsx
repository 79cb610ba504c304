import Screen from '../components/Screen';
import {useBackHandler} from '../hooks/useBackHandler';
import NameStep from './addDevice/NameStep';
import PairingStep from './addDevice/PairingStep';
import ScanStep from './addDevice/ScanStep';
import {useAddDeviceFlow} from './addDevice/useAddDeviceFlow';
import IdentifyStep from './identify/IdentifyStep';

const STEP_SUBTITLES = {
  scan: 'Choose your earbuds or headphones',
  pairing: 'Pair with this phone',
  identify: 'Check that they are yours',
  name: 'Give them a name',
};

const AddDeviceScreen = ({navigation}) => {
  const flow = useAddDeviceFlow();
  const {step, result} = flow;
  useBackHandler(step === 'scan' ? null : flow.returnToScan);

  // The key resets the scroll position for each step.
  return (
    <Screen
      key={step}
      title="Add Device"
      subtitle={STEP_SUBTITLES[step]}
      onBack={step === 'scan' ? navigation.goBack : flow.returnToScan}
    >
      {step === 'scan' && <ScanStep onPick={flow.pickResult} />}
      {step === 'pairing' && <PairingStep result={result} onPaired={flow.pickResult} onCancel={flow.returnToScan} />}
      {step === 'identify' && (
        <IdentifyStep skipLabel="Skip for now" onSkip={() => flow.setCandidate(null)} onConfirm={flow.setCandidate} />
      )}
      {step === 'name' && (
        <NameStep
          result={result}
          candidate={flow.candidate}
          nameText={flow.nameText}
          onChangeText={flow.setNameText}
          onSave={flow.saveResult}
        />
      )}
    </Screen>
  );
};

export default AddDeviceScreen;

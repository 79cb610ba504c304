import {useState} from 'react';
import AppSection from './AppSection';
import ClockSection from './ClockSection';
import DeviceSection from './DeviceSection';
import DisplaySection from './DisplaySection';
import FaultSection from './FaultSection';
import PastedFrameSection from './PastedFrameSection';
import PermissionSection from './PermissionSection';
import PhoneSection from './PhoneSection';
import RadioSection from './RadioSection';

const SimulatorPanel = ({session, display, onDisplayChange}) => {
  const simulator = session.getSimulator();
  const [deviceKey, setDeviceKey] = useState('apple');
  const device = simulator.devices[deviceKey];
  const isAdvertiser = device.identity.protocol !== 'system';

  return (
    <>
      <header className="panel-header">
        <div>
          <h1>Earmark simulator</h1>
          <p>Tap the phone’s status bar for notifications, and its bottom handle for the home screen.</p>
        </div>
        <div className="buttons">
          <button className="primary" onClick={() => session.reset({hasSampleWeek: true})}>
            Load sample week
          </button>
          <button onClick={() => session.reset()}>Reset</button>
        </div>
      </header>
      <div className="columns">
        <div>
          <DeviceSection devices={simulator.devices} deviceKey={deviceKey} onSelect={setDeviceKey} />
          {isAdvertiser && <RadioSection simulator={simulator} deviceKey={deviceKey} />}
          <PermissionSection simulator={simulator} />
          <FaultSection simulator={simulator} />
        </div>
        <div>
          {isAdvertiser && <PastedFrameSection key={deviceKey} device={device} />}
          <PhoneSection simulator={simulator} />
          <AppSection simulator={simulator} />
          <ClockSection simulator={simulator} />
          <DisplaySection display={display} onChange={onDisplayChange} />
        </div>
      </div>
    </>
  );
};

export default SimulatorPanel;

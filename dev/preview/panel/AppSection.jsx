import Buttons from './Buttons';
import Section from './Section';
import Toggle from './Toggle';

const AppSection = ({simulator: {phone, app, owner}}) => (
  <Section
    title="App"
    icon="play-circle-outline"
    status={app.getRuntime() ? `Scan: ${phone.bleScanner.getMode()}` : 'Process not running'}
  >
    <Buttons
      actions={{
        'Open app': app.openApp,
        'Home screen': app.goHome,
        'Restart process': app.restartProcess,
        'Kill process': app.killProcess,
        Reboot: app.reboot,
      }}
    />
    <Toggle label="Open the case when the app asks" isOn={owner.isEnabled()} onChange={owner.setEnabled} />
  </Section>
);

export default AppSection;

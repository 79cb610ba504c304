import {createRoot} from 'react-dom/client';
import {setFontScale} from './fontScale';
import PhoneScreen from './PhoneScreen';
import {createSession} from './session';

const root = createRoot(document.getElementById('root'));
let renderCount = 0;

const session = createSession({
  isScripted: new URLSearchParams(window.location.search).has('scripted'),
  onSimulatorCreated: simulator => root.render(<PhoneScreen key={++renderCount} simulator={simulator} />),
});

// The panel, the screenshot command and the browser tests drive the phone through this object.
window.previewSession = Object.assign(session, {setFontScale});

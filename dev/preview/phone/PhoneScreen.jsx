import {memo, useState} from 'react';
import App from '../../../App';
import WidgetConfigurationApp from '../../../src/views/WidgetConfigurationApp';
import HeadsUpNotification from './HeadsUpNotification';
import HomeScreen from './HomeScreen';
import NotificationShade from './NotificationShade';
import PopupWindow from './PopupWindow';
import StatusBar from './StatusBar';
import SystemDialog from './SystemDialog';
import {useSimulatorChanges} from './useSimulatorChanges';
import {useWidgetBounds} from './useWidgetBounds';

// The system UI renders often; the app must render only for its own reasons.
const MainActivity = memo(App);

const PhoneScreen = ({simulator}) => {
  useSimulatorChanges(simulator);
  const {phone, app, launcher, dialogs, owner} = simulator;
  const [isShadeOpen, setIsShadeOpen] = useState(false);
  const widgetBounds = useWidgetBounds();
  const foreground = app.getForeground();
  const configuredWidget = launcher.getConfiguredWidget();
  const popupModel = phone.overlay.getModel();
  const dialog = dialogs.getCurrent();

  const recordTap = event => owner.recordTap(event.target.closest('[role=button]')?.textContent ?? '');

  const goHome = () => {
    setIsShadeOpen(false);
    if (configuredWidget) {
      launcher.finishConfiguration(false);
    } else {
      app.goHome();
    }
  };

  return (
    <>
      <div inert={isShadeOpen || dialog !== null}>
        {app.hasMainActivity() && (
          <div className="activity" inert={foreground !== 'app'} onClickCapture={recordTap}>
            <MainActivity key={app.getProcessCount()} runtime={app.getRuntime()} />
          </div>
        )}
        {foreground === 'home' && <HomeScreen simulator={simulator} />}
        {configuredWidget && (
          <div className="activity above-app">
            <WidgetConfigurationApp
              runtime={app.getRuntime()}
              widget={{...configuredWidget, ...widgetBounds[configuredWidget.size]}}
              onFinish={launcher.finishConfiguration}
            />
          </div>
        )}
        {popupModel && <PopupWindow model={popupModel} onTap={phone.overlay.tap} onSwipe={phone.overlay.swipe} />}
      </div>
      <HeadsUpNotification phone={phone} isSuppressed={isShadeOpen} />
      {isShadeOpen && <NotificationShade simulator={simulator} onClose={() => setIsShadeOpen(false)} />}
      {dialog && <SystemDialog dialog={dialog} />}
      <StatusBar phone={phone} onPress={() => setIsShadeOpen(!isShadeOpen)} />
      <button className="system home-handle" aria-label="Home" title="Home" onClick={goHome} />
      {!phone.screen.isOn() && (
        <button className="system screen-off" onClick={() => phone.screen.setOn(true)}>
          The screen is off. Tap to wake it.
        </button>
      )}
    </>
  );
};

export default PhoneScreen;

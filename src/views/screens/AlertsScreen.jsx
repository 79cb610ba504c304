import {useDispatch, useSelector} from 'react-redux';
import {selectDevices} from '../../redux/selectors/devices';
import {selectGrants} from '../../redux/selectors/phone';
import {selectAlertSettings} from '../../redux/selectors/settings';
import {saveAlertSettings} from '../../redux/thunks/settings';
import Banner from '../components/Banner';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import StatusBanners from '../components/StatusBanners';
import SwitchRow from '../components/SwitchRow';
import {usePermissionRequest} from '../hooks/usePermissionRequest';
import CaseAlerts from './alerts/CaseAlerts';
import ThresholdSlider from './alerts/ThresholdSlider';

const AlertsScreen = () => {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const settings = useSelector(selectAlertSettings);
  const grants = useSelector(selectGrants);
  const devices = useSelector(selectDevices);
  const caseDevices = devices.filter(device => device.capabilities.caseFull);
  const isThresholdUsed = settings.lowEnabled || (settings.lowCaseEnabled && caseDevices.length > 0);

  // The stored choices are kept while notifications are denied, and apply again once they are allowed.
  const getSwitchProps = settingName => ({
    value: grants.notifications && settings[settingName],
    disabled: !grants.notifications,
    onValueChange: isEnabled => dispatch(saveAlertSettings({[settingName]: isEnabled})),
  });

  return (
    <Screen title="Alerts" subtitle="A warning before the music stops">
      {!grants.notifications && (
        <Banner
          icon="bell-off-outline"
          title="Notifications are off"
          message="Alerts can't be turned on until you allow notifications."
          actionLabel="Allow notifications"
          onAction={() => requestPermission('notifications')}
        />
      )}
      <StatusBanners />
      <RowGroup>
        <SwitchRow
          icon="battery-alert-variant-outline"
          title="Low battery"
          description="Once, when an earbud or your headphones run low."
          {...getSwitchProps('lowEnabled')}
        />
        <ThresholdSlider
          threshold={settings.lowThreshold}
          isDisabled={!grants.notifications || !isThresholdUsed}
          onChange={lowThreshold => dispatch(saveAlertSettings({lowThreshold}))}
        />
      </RowGroup>
      {caseDevices.length > 0 && (
        <CaseAlerts
          hasAppleCase={caseDevices.some(device => device.protocol === 'apple')}
          lowThreshold={settings.lowThreshold}
          getSwitchProps={getSwitchProps}
        />
      )}
    </Screen>
  );
};

export default AlertsScreen;

import {useSelector} from 'react-redux';
import {selectGrants} from '../../redux/selectors/phone';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import StatusBanners from '../components/StatusBanners';
import AboutSection from './settings/AboutSection';
import MonitoringSwitch from './settings/MonitoringSwitch';
import PermissionRow from './settings/PermissionRow';
import {BACKGROUND_LOCATION_ROW, BATTERY_OPTIMIZATION_ROW, PERMISSION_ROWS} from './settings/permissionRows';
import PrivacySection from './settings/PrivacySection';

const SettingsScreen = () => {
  const isLocationGranted = useSelector(state => selectGrants(state).location);
  return (
    <Screen title="Settings" subtitle="Permissions and privacy">
      <RowGroup>
        <MonitoringSwitch />
      </RowGroup>
      <StatusBanners />
      <RowGroup>
        <PermissionRow {...BATTERY_OPTIMIZATION_ROW} />
      </RowGroup>
      <SectionTitle>Permissions</SectionTitle>
      <RowGroup>
        {PERMISSION_ROWS.map(row => (
          <PermissionRow key={row.name} {...row} />
        ))}
        {isLocationGranted && <PermissionRow {...BACKGROUND_LOCATION_ROW} />}
      </RowGroup>
      <PrivacySection />
      <AboutSection />
    </Screen>
  );
};

export default SettingsScreen;

import {PERMISSION_LABELS} from '../../simulator/permissionLabels';
import Section from './Section';
import Toggle from './Toggle';

const PermissionSection = ({simulator: {phone, app}}) => {
  const {permissions} = phone;
  const names = Object.keys(PERMISSION_LABELS);
  const status = `${names.filter(permissions.isGranted).length} of ${names.length} granted`;

  return (
    <Section title="Permissions" icon="shield-check-outline" status={status} isInitiallyOpen={false}>
      {names.map(name => (
        <Toggle
          key={name}
          label={PERMISSION_LABELS[name]}
          isOn={permissions.isGranted(name)}
          onChange={isGranted => app.runInExternalActivity(() => permissions.setGrant(name, isGranted))}
        />
      ))}
    </Section>
  );
};

export default PermissionSection;

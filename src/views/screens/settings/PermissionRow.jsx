import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectGrants} from '../../../redux/selectors/phone';
import {openPermissionSettings} from '../../../redux/thunks/phone';
import Chip from '../../components/Chip';
import LinkRow from '../../components/LinkRow';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

/** A press asks for a missing permission, and opens the system settings of a granted one. See PERMISSION_ROWS. */
const PermissionRow = ({name, icon, title, description, grantedLabel, deniedLabel, isRequired}) => {
  const dispatch = useDispatch();
  const requestPermission = usePermissionRequest();
  const isGranted = useSelector(state => selectGrants(state)[name]);
  const chipProps = isGranted
    ? {label: grantedLabel, icon: 'check', tone: 'success'}
    : {label: deniedLabel, icon: isRequired ? 'alert-outline' : 'close', tone: isRequired ? 'warning' : 'neutral'};

  return (
    <LinkRow
      icon={icon}
      title={title}
      description={description}
      aria-label={`${title}, ${chipProps.label}`}
      accessibilityHint={description}
      onPress={() => (isGranted ? dispatch(openPermissionSettings(name)) : requestPermission(name))}
    >
      <Chip {...chipProps} style={styles.chip} />
    </LinkRow>
  );
};

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', marginTop: 4},
});

export default PermissionRow;

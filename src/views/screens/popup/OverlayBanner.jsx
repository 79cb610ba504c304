import {useSelector} from 'react-redux';
import {selectGrants} from '../../../redux/selectors/phone';
import {selectPopupSettings} from '../../../redux/selectors/settings';
import Banner from '../../components/Banner';
import {usePermissionRequest} from '../../hooks/usePermissionRequest';

const FALLBACK_MESSAGE = 'Until you do, your levels appear as a notification instead.';
const NO_FALLBACK_MESSAGE = "Notifications are off too, so your levels can't appear until you do.";

const OverlayBanner = () => {
  const requestPermission = usePermissionRequest();
  const isEnabled = useSelector(state => selectPopupSettings(state).enabled);
  const grants = useSelector(selectGrants);

  if (!isEnabled || grants.overlay) {
    return null;
  }
  return (
    <Banner
      icon="dock-bottom"
      title="Allow display over other apps"
      message={grants.notifications ? FALLBACK_MESSAGE : NO_FALLBACK_MESSAGE}
      actionLabel="Allow"
      onAction={() => requestPermission('overlay')}
    />
  );
};

export default OverlayBanner;

import {useDispatch, useSelector} from 'react-redux';
import {selectStorageStatus} from '../../../redux/selectors/storage';
import {dismissStorageNotices, retryStorage} from '../../../redux/thunks/storage';
import Banner from '../../components/Banner';

/** What went wrong while the stored data was loaded. */
const StorageBanners = () => {
  const dispatch = useDispatch();
  const {hasReadFailure, hasQuarantinedData, hasNewerVersion} = useSelector(selectStorageStatus);
  const dismissProps = {actionLabel: 'Dismiss', onAction: () => dispatch(dismissStorageNotices())};

  return (
    <>
      {hasReadFailure && (
        <Banner
          icon="database-alert-outline"
          tone="error"
          title="Some data couldn't be read"
          message="Devices or history may be missing for now. Nothing has been deleted."
          actionLabel="Try again"
          onAction={() => dispatch(retryStorage())}
        />
      )}
      {hasQuarantinedData && (
        <Banner
          icon="database-alert-outline"
          title="Some data was damaged"
          message="Earmark set the damaged part aside and loaded the rest."
          {...dismissProps}
        />
      )}
      {hasNewerVersion && (
        <Banner
          icon="database-outline"
          title="Data from a newer Earmark"
          message="This version can't read it and has left it untouched. Update the app to get it back."
          {...dismissProps}
        />
      )}
    </>
  );
};

export default StorageBanners;

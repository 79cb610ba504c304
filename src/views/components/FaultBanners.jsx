import {useDispatch, useSelector} from 'react-redux';
import {selectFailures} from '../../redux/selectors/phone';
import {selectStorageStatus} from '../../redux/selectors/storage';
import {clearFailure} from '../../redux/slices/failures';
import {retryStorage} from '../../redux/thunks/storage';
import {FAILURE_MESSAGES} from '../../text/labels';
import Banner from './Banner';

/** The failed write and the failed service calls, which every Screen shows. */
const FaultBanners = () => {
  const dispatch = useDispatch();
  const hasWriteFailure = useSelector(state => selectStorageStatus(state).hasWriteFailure);
  const failures = useSelector(selectFailures);

  return (
    <>
      {hasWriteFailure && (
        <Banner
          icon="database-alert-outline"
          tone="error"
          title="Couldn't save your changes"
          message="They are kept while Earmark is running. Free up some storage, then try again."
          actionLabel="Try again"
          onAction={() => dispatch(retryStorage())}
        />
      )}
      {Object.keys(failures).map(operation => (
        <Banner
          key={operation}
          icon="alert-outline"
          message={FAILURE_MESSAGES[operation]}
          actionLabel="Dismiss"
          onAction={() => dispatch(clearFailure(operation))}
        />
      ))}
    </>
  );
};

export default FaultBanners;

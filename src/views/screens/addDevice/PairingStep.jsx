import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {pairDevice} from '../../../redux/thunks/pairing';
import EmptyState from '../../components/EmptyState';
import Spinner from '../../components/Spinner';

const FAILURE_STATES = {
  refused: {
    tone: 'warning',
    title: 'Pairing was declined',
    message: "Choose Pair in Android's dialog to add this device.",
  },
  failed: {
    tone: 'error',
    title: "Couldn't pair",
    message: 'Put the device in pairing mode and keep it next to your phone.',
  },
};

/** Starts system pairing for `result`. `onPaired` must keep its identity; it receives the bonded result. */
const PairingStep = ({result, onPaired, onCancel}) => {
  const dispatch = useDispatch();
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (failure !== null) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(pairDevice(result)).then(({outcome, bondedDevice}) => {
      if (isCurrent && outcome === 'paired') {
        onPaired(bondedDevice);
      } else if (isCurrent) {
        setFailure(outcome);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, result, failure, onPaired]);

  if (failure === null) {
    return (
      <EmptyState
        illustration={<Spinner />}
        title={result.name ? `Pairing with ${result.name}` : 'Pairing'}
        message="Choose Pair when Android asks. The request may appear as a notification."
        secondaryLabel="Choose another device"
        onSecondaryAction={onCancel}
      />
    );
  }
  return (
    <EmptyState
      icon="link-variant-off"
      {...FAILURE_STATES[failure]}
      actionLabel="Try again"
      onAction={() => setFailure(null)}
      secondaryLabel="Choose another device"
      onSecondaryAction={onCancel}
    />
  );
};

export default PairingStep;

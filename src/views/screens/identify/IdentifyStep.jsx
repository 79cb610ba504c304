import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectIdentification} from '../../../redux/selectors/search';
import {rejectCandidate} from '../../../redux/slices/identification';
import AppText from '../../components/AppText';
import Artwork from '../../components/Artwork';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Spinner from '../../components/Spinner';
import {useBluetoothNotice} from '../../hooks/useBluetoothNotice';
import CandidateCard from './CandidateCard';

/** The cards of a running identification. `onConfirm` receives the candidate that the user accepted. */
const IdentifyStep = ({skipLabel, onSkip, onConfirm}) => {
  const dispatch = useDispatch();
  const bluetoothNotice = useBluetoothNotice();
  const candidate = useSelector(state => selectIdentification(state).candidate);
  const skipButton = <Button variant="text" label={skipLabel} onPress={onSkip} />;

  if (bluetoothNotice) {
    return <EmptyState {...bluetoothNotice}>{skipButton}</EmptyState>;
  }
  if (candidate) {
    return (
      <>
        <CandidateCard
          frame={candidate.frame}
          onConfirm={() => onConfirm(candidate)}
          onReject={() => dispatch(rejectCandidate())}
        />
        {skipButton}
      </>
    );
  }
  return (
    <>
      <EmptyState
        illustration={<Artwork name="case" size={80} />}
        title="Open the case next to your phone"
        message="Keep both earbuds inside, so that Earmark can tell yours from other pairs nearby."
      >
        <View style={styles.status}>
          <Spinner size="small" />
          <AppText variant="label" tone="secondaryText">
            Searching…
          </AppText>
        </View>
      </EmptyState>
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          tone="neutral"
          title="Nothing happening?"
          description="Close the lid and open it again, or hold headphones against the phone. Some models report only one level."
        />
      </RowGroup>
      {skipButton}
    </>
  );
};

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10},
});

export default IdentifyStep;

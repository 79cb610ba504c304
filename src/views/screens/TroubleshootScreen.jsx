import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDevice} from '../../redux/selectors/devices';
import {selectDiagnosis} from '../../redux/selectors/search';
import {selectTroubleshootReport} from '../../redux/selectors/troubleshoot';
import {startDiagnosis, stopDiagnosis} from '../../redux/slices/diagnosis';
import {getModelName} from '../../text/labels';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import CheckRow from './troubleshoot/CheckRow';
import {CHECK_TITLES, summarizeCheck} from './troubleshoot/checkText';
import ConclusionCard from './troubleshoot/ConclusionCard';
import {CONCLUSIONS} from './troubleshoot/conclusions';
import ModelCode from './troubleshoot/ModelCode';
import {useFixActions} from './troubleshoot/useFixActions';

const TroubleshootScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const dispatch = useDispatch();
  const fixActions = useFixActions(deviceId);
  const device = useSelector(state => selectDevice(state, deviceId));
  const diagnosis = useSelector(selectDiagnosis);
  const {checks, conclusion} = useSelector(state => selectTroubleshootReport(state, deviceId));

  useFocusEffect(
    useCallback(() => {
      dispatch(startDiagnosis(deviceId));
      return () => dispatch(stopDiagnosis());
    }, [dispatch, deviceId]),
  );

  // The fix of the concluding problem is on the ConclusionCard.
  const getFixProps = ({problem}) =>
    problem === null || problem === conclusion
      ? null
      : {advice: CONCLUSIONS[problem].advice, action: fixActions[CONCLUSIONS[problem].action]};

  return (
    <Screen title="Troubleshoot" subtitle={device.displayName} onBack={navigation.goBack}>
      <ConclusionCard conclusion={conclusion} fixActions={fixActions}>
        {conclusion === 'unknownModel' && <ModelCode header={diagnosis.unknownHeader} />}
      </ConclusionCard>
      <SectionTitle>Live checks</SectionTitle>
      <RowGroup>
        {checks.map(check => (
          <CheckRow
            key={check.id}
            title={CHECK_TITLES[check.id]}
            status={check.status}
            summary={summarizeCheck(check, diagnosis, getModelName(device))}
            {...getFixProps(check)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

export default TroubleshootScreen;

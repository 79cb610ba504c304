import {useSelector} from 'react-redux';
import {selectHistoryData} from '../../../redux/selectors/historyData';
import EmptyState from '../../components/EmptyState';
import ChartCard from './ChartCard';
import ListeningTimeCard from './ListeningTimeCard';
import Statistics from './Statistics';

const HistoryContent = ({device, onTroubleshoot}) => {
  const history = useSelector(state => selectHistoryData(state, device.id));

  if (history.series.length === 0) {
    return (
      <EmptyState
        icon="chart-line-variant"
        title="History appears after first readings"
        message="Connect and listen as usual, and Earmark will chart the battery here."
        actionLabel="Check the connection"
        onAction={onTroubleshoot}
      />
    );
  }
  return (
    <>
      <ChartCard history={history} hasSplitBattery={device.capabilities.splitBattery} />
      <ListeningTimeCard days={history.days} />
      <Statistics deviceId={device.id} history={history} />
    </>
  );
};

export default HistoryContent;

import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {CARD_PADDING} from '../../assets/dimensions';
import Card from './Card';
import Divider from './Divider';

/** A card of ListRow, LinkRow or SwitchRow elements, separated by dividers. */
const RowGroup = ({children}) => (
  <Card contentStyle={styles.content}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider style={styles.divider} />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  content: {padding: 0},
  divider: {marginHorizontal: CARD_PADDING},
});

export default RowGroup;

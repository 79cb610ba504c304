import Icon from './Icon';
import ListRow from './ListRow';

const LinkRow = rowProps => <ListRow trailing={<Icon name="chevron-right" tone="secondaryText" />} {...rowProps} />;

export default LinkRow;

import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import type {LeftOutRow} from '../../core/harvest/entries';

const LeftOutCard = ({row, reason, unreadable}: LeftOutRow): ReactElement => (
  <ListCard
    icon={unreadable ? 'alert' : 'minus'}
    title={`Line ${row.line} is left out`}
    detail={`It ${reason}.\n${row.cells.filter(Boolean).join(' | ')}`}
  />
);

export default LeftOutCard;

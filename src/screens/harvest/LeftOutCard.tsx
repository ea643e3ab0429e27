import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import type {LeftOutRow} from '../../core/harvest/questions';

const LeftOutCard = ({row, reason}: LeftOutRow): ReactElement => (
  <ListCard
    icon="minus"
    title={`Line ${row.line} is left out`}
    detail={`It ${reason}.\n${row.cells.filter(Boolean).join(' | ')}`}
  />
);

export default LeftOutCard;

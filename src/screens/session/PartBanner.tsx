import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useConfirm} from '../../components/ConfirmDialog';
import {useFarm} from '../../contexts';
import type {Side} from '../../core/session/boundaries';
import {areParts, type Parts} from '../../core/session/split';
import {appliedKgOf, ownAreaHa} from '../../core/session/totals';
import {saveJoin} from '../../database/splits';
import {useNeighbours} from './reads';
import type {SavedProps} from './withSavedSession';

/** Names the part that was split off on one side, if there is one, and offers to make one session of them again. */
const PartBanner = (props: SavedProps & {side: Side}): ReactElement | null => {
  const {records, names, navigation, side} = props;
  const {database} = useFarm();
  const confirm = useConfirm();
  const [other] = useNeighbours(records)[side];
  const parts: Parts = side === 'before' ? [other, records] : [records, other];
  if (!other || !areParts(...parts)) {
    return null;
  }
  const {session, tanks} = other;
  const {fieldId} = parts[0].session;
  const show = (id: string): void => navigation.setParams({id});
  const join = (): void =>
    confirm({
      title: 'Make them one session?',
      message: `Their amounts, fills and areas are added up on ${names.fieldNameOf(fieldId)}.`,
      confirmLabel: 'Join',
      onConfirm: () => saveJoin(database, parts, fieldId).then(show),
    });
  return (
    <Banner
      icon="land-fields"
      title={`Split with ${names.fieldNameOf(session.fieldId)}`}
      message={`The ${side === 'after' ? 'later' : 'earlier'} part has ${names.amountsOf(tanks, appliedKgOf(other), ownAreaHa(session))}.`}
      actions={[
        {label: 'Open it', onPress: () => show(session.id)},
        {label: 'Undo split', onPress: join},
      ]}
    />
  );
};

export default PartBanner;

import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SwitchRow from '../../components/SwitchRow';
import {useSettings} from '../../contexts';
import type {Follower} from '../../core/session/boundaries';
import {isOpen} from '../../core/session/records';
import {appliedKgOf} from '../../core/session/totals';
import {amountWords} from './amountWords';
import type {SessionNames} from './useSessionNames';

interface Props extends Follower {
  follows: boolean;
  names: SessionNames;
  onToggle: () => void;
}

/** Says what a corrected start or end weight does to the field that shares it. */
const FollowerCard = ({
  side,
  stored,
  moved,
  follows,
  names,
  onToggle,
}: Props): ReactElement => {
  const units = useSettings();
  const name = names.fieldNameOf(stored.session.fieldId);
  const productIds = moved.tanks.flatMap((tank, index) =>
    tank === stored.tanks[index] ? [] : tank.productId,
  );
  const tanks = moved.tanks.filter(tank => productIds.includes(tank.productId));
  const [was, now] = [stored, moved].map(records =>
    amountWords(
      {appliedKg: tanks.map(tank => appliedKgOf(records)[tank.tankIndex])},
      tanks.map(tank => names.productOf(tank.productId)),
      units,
    ),
  );
  return isOpen(stored.session) ? (
    <Card>
      <AppText>{name} is still open, and starts from this weight.</AppText>
    </Card>
  ) : (
    <Card>
      <SwitchRow
        icon="link-variant"
        label={`Move the ${side === 'after' ? 'start' : 'end'} of ${name} too`}
        on={follows}
        onPress={onToggle}
      />
      <AppText>
        {follows
          ? `It is the same weight. ${name} goes from ${was} to ${now}.`
          : `${name} stays at ${was}.`}
      </AppText>
    </Card>
  );
};

export default FollowerCard;

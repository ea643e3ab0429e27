import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Labelled from '../../components/Labelled';
import NumberField from '../../components/NumberField';
import {optionsByName} from '../../components/options';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import {GAP, useColors} from '../../components/theme';
import {useSettings} from '../../contexts';
import {lotTitle, type LotBalance} from '../../core/inventory/lots';
import {drawnKg} from '../../core/loads/overdraws';
import type {Product} from '../../core/records/types';
import {nameOf} from '../../core/reports/report';
import type {SessionRecords} from '../../core/session/records';
import {formatWeight} from '../../core/units';
import TenderChoice from '../loads/TenderChoice';
import FollowerCard from './FollowerCard';
import type {Correction} from './useCorrection';
import type {SessionNames} from './useSessionNames';

export interface TankChoices {
  products: Product[];
  lots: LotBalance[];
  /** The farm has a tender. */
  tendered: boolean;
}

interface Props {
  tankIndex: number;
  correction: Correction;
  names: SessionNames;
  choices: TankChoices;
  savedLoads: SessionRecords['loads'];
}

const TankCorrection = ({
  tankIndex,
  correction,
  names,
  choices: {products, lots, tendered},
  savedLoads,
}: Props): ReactElement => {
  const {outline} = useColors();
  const units = useSettings();
  const {draft, form, isUnload, setSource, addLoad} = correction;
  const {productId, lotId} = draft.tanks[tankIndex];
  const {label} = names.tanks[tankIndex];
  const loads = draft.loads.filter(load => load.tankIndex === tankIndex);
  const lotOptions = [
    ...lots
      .filter(({lot}) => lot.productId === productId)
      .map(({lot}) => ({value: lot.id, label: lotTitle(lot)}))
      .reverse(),
    {value: null, label: 'No lot'},
  ];
  const saved = savedLoads.filter(load => load.tankIndex === tankIndex);
  const moves = lots.flatMap(({lot}) => {
    const kg = drawnKg(loads, lot.id) - drawnKg(saved, lot.id);
    const product = names.productOf(lot.productId);
    return kg === 0
      ? []
      : `${formatWeight(Math.abs(kg), units, product).text} of ${nameOf(product)} ${kg > 0 ? 'comes out of' : 'goes back to'} ${lotTitle(lot)}.`;
  });
  return (
    <Card style={styles.card}>
      <Labelled label={`${label} product`}>
        <Picker
          label={`${label} product`}
          prompt={names.productOf(productId)?.name}
          options={optionsByName(products)}
          value={productId}
          onChange={id => correction.setProduct(tankIndex, id)}
        />
      </Labelled>
      {moves.length > 0 && (
        <Banner title="Stock will change" message={moves.join('\n')} />
      )}
      {loads.every(load => isUnload(load.id)) && (
        <Labelled label={`${label} lot`}>
          <Picker
            label={`${label} lot`}
            prompt={names.lotNameOf(lotId)}
            options={lotOptions}
            value={lotId}
            onChange={id => correction.setTankLot(tankIndex, id)}
          />
        </Labelled>
      )}
      <Row>
        <NumberField
          label={`${label} start`}
          {...form.field(`start${tankIndex}`)}
        />
        <NumberField
          label={`${label} end`}
          {...form.field(`end${tankIndex}`)}
        />
      </Row>
      {correction.followers
        .filter(
          ({stored, moved}) =>
            moved.tanks.findIndex(
              (tank, index) => tank !== stored.tanks[index],
            ) === tankIndex,
        )
        .map(follower => (
          <FollowerCard
            key={follower.side}
            {...follower}
            names={names}
            onToggle={() => correction.toggleFollower(follower.side)}
          />
        ))}
      {loads.map(({id, ...load}) => {
        const unloading = isUnload(id);
        const alike = loads.filter(other => isUnload(other.id) === unloading);
        const place = alike.findIndex(other => other.id === id) + 1;
        const name = `${label} ${unloading ? 'unload' : 'fill'} ${place}`;
        return (
          <View key={id} style={[styles.load, {borderColor: outline}]}>
            <NumberField
              label={name}
              hint={
                unloading && load.addedKg === 0
                  ? 'If it came out after Finish, lower the end weight too.'
                  : '0 removes it.'
              }
              {...form.field(id)}
            />
            {tendered && (
              <TenderChoice
                delivery={draft.session.delivery}
                unloading={unloading}
                viaTender={load.viaTender}
                onChange={viaTender => setSource(id, {viaTender})}
              />
            )}
            <Picker
              label={`${name} lot`}
              prompt={names.lotNameOf(load.lotId)}
              options={lotOptions}
              value={load.lotId}
              onChange={chosen => setSource(id, {lotId: chosen})}
            />
          </View>
        );
      })}
      <Row>
        <ActionButton
          kind="link"
          label="Add a fill"
          accessibilityLabel={`Add a fill to ${label}`}
          onPress={() => addLoad(tankIndex, false)}
        />
        <ActionButton
          kind="link"
          label="Add an unload"
          accessibilityLabel={`Add an unload from ${label}`}
          onPress={() => addLoad(tankIndex, true)}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: GAP},
  load: {gap: 8, paddingTop: GAP, borderTopWidth: StyleSheet.hairlineWidth},
});

export default TankCorrection;

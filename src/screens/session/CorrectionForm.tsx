import {Fragment, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import {lotTitle} from '../../core/inventory/lots';
import type {Field, InventoryLot, Product} from '../../core/records/types';
import Picker from '../../components/Picker';
import {useCorrection} from './useCorrection';
import type {LoadedSession} from './useSessionRecords';

interface Props extends LoadedSession {
  fields: Field[];
  products: Product[];
  lots: InventoryLot[];
}

const CorrectionForm = ({
  fields,
  products,
  lots,
  ...loaded
}: Props): ReactElement => {
  const {names} = loaded;
  const {draft, form, dirty, save, ...change} = useCorrection(loaded);
  const lotPicker = (
    label: string,
    productId: string,
    lotId: string | null,
    onChange: (id: string | null) => void,
  ): ReactElement => (
    <Labelled label={label}>
      <Picker
        label={label}
        prompt={names.lotNameOf(lotId)}
        options={[
          ...lots
            .filter(lot => lot.productId === productId)
            .map(lot => ({value: lot.id, label: lotTitle(lot)})),
          {value: null, label: 'No lot'},
        ]}
        value={lotId}
        onChange={onChange}
      />
    </Labelled>
  );
  return (
    <FormPage title="Correct the session" dirty={dirty} onSave={save}>
      <AppText color="secondaryText">
        The measured values are kept, and reports mark the session as corrected.
      </AppText>
      <Labelled label="Field">
        <Picker
          label="Field"
          prompt={names.fieldName}
          options={fields.map(({id, name}) => ({value: id, label: name}))}
          value={draft.session.fieldId}
          onChange={change.setField}
        />
      </Labelled>
      <NumberField
        label="Area covered"
        hint="Leave it empty to go by the measured area."
        {...form.field('area')}
      />
      {draft.tanks.map(({id, tankIndex, productId, lotId}) => {
        const {label} = names.tanks[tankIndex];
        return (
          <Card key={id}>
            <Labelled label={`${label} product`}>
              <Picker
                label={`${label} product`}
                prompt={names.productOf(productId)?.name}
                options={products.map(product => ({
                  value: product.id,
                  label: product.name,
                }))}
                value={productId}
                onChange={chosenId =>
                  products
                    .filter(product => product.id === chosenId)
                    .forEach(product => change.setProduct(tankIndex, product))
                }
              />
            </Labelled>
            {lotPicker(`${label} lot`, productId, lotId, chosen =>
              change.setTankLot(tankIndex, chosen),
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
            {draft.loads
              .filter(load => load.tankIndex === tankIndex)
              .map((load, index) => {
                const name = `${label} ${load.addedKg < 0 ? 'unload' : 'fill'} ${index + 1}`;
                return (
                  <Fragment key={load.id}>
                    <NumberField
                      label={name}
                      hint="0 removes it."
                      {...form.field(load.id)}
                    />
                    {lotPicker(`${name} lot`, productId, load.lotId, chosen =>
                      change.setLoadLot(load.id, chosen),
                    )}
                  </Fragment>
                );
              })}
            <ActionButton
              kind="link"
              icon="plus"
              label={`Add a fill to ${label}`}
              onPress={() => change.addFill(tankIndex)}
            />
          </Card>
        );
      })}
    </FormPage>
  );
};

export default CorrectionForm;

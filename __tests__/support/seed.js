import {equipmentFor, taredScaleFor} from '../../demo/sample/machineRecords';
import {DEFAULT_SETTINGS} from '../../src/core/records/settings';
import {localStateStatement} from '../../src/database/statements';
import {SELECTED_EQUIPMENT} from '../../src/tasks/scale/selection';
import {START_MS} from './rig';

/**
 * Saves metric settings, a field, a product, a lot, and the machine as equipment on a tared scale. Their ids are
 * 'field', 'product', 'lot' and 'equipment'. `changes` alters any of them: `{equipment: {scaleId: null}}`.
 */
export function seedRecords(database, {spec}, changes = {}) {
  const change = (table, record, altered) => ({
    table,
    record: {...record, ...altered},
  });
  const ratesKgPerHa = spec.tanks.map(tank => tank.rateKgPerHa);
  return database.save(
    [
      change(
        'settings',
        {...DEFAULT_SETTINGS, weightUnit: 'kg', areaUnit: 'ha'},
        changes.settings,
      ),
      change('scales', taredScaleFor(spec), changes.scale),
      change('equipment', equipmentFor(spec, 'equipment'), changes.equipment),
      change(
        'fields',
        {id: 'field', name: 'North 160', areaHa: 64, lat: null, lon: null},
        changes.field,
      ),
      change(
        'products',
        {
          id: 'product',
          name: 'Corn 111',
          kind: 'seed',
          bushelWeightKg: 25.4,
          targetRateKgPerHa: ratesKgPerHa.reduce((a, b) => a + b) || null,
        },
        changes.product,
      ),
      change(
        'lots',
        {
          id: 'lot',
          productId: 'product',
          source: 'vendor',
          sourceName: 'Co-op',
          purchasedKg: 5000,
          purchasedAt: START_MS - 39 * 86_400_000,
          notes: '',
        },
        changes.lot,
      ),
    ],
    [localStateStatement(SELECTED_EQUIPMENT, 'equipment')],
  );
}

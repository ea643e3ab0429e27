import {within} from '@testing-library/react-native';
import {saveSession} from '../database/savedRecords';
import {openApp} from '../support/app';

test('Check 12: an imported harvest with a matching field name is shown beside its inputs', async () => {
  const app = await openApp({
    seed: true,
    prepare: database =>
      saveSession(database, {
        id: 'planting',
        tanks: [{startKg: 1000, fills: [500], endKg: 300}],
      }),
  });
  app.files.toPick = {
    name: 'cart.csv',
    text: 'Date,Field,Crop,Net (kg)\n2026-10-03,NORTH 160,Corn,21000\n2026-10-03,north160,Corn,19500\n',
  };

  await app.openTab('Reports');
  await app.press('Harvest');
  await app.press('Import harvest');
  await app.press('Choose file');
  for (const guess of [
    'Field names: Field',
    'Weights: Net (kg)',
    'Unit: Kilograms (kg)',
    'Dates: Date',
  ]) {
    expect(app.screen.getByLabelText(guess)).toBeOnTheScreen();
  }
  await app.press('Next');
  expect(
    app.screen.getByLabelText('Field for NORTH 160: North 160'),
  ).toBeOnTheScreen();
  expect(app.screen.getByText('Save 2 loads?')).toBeOnTheScreen();
  await app.press('Save');

  const card = within(app.screen.getByTestId('field-field-2026'));
  for (const text of [
    'North 160',
    'Corn 111',
    '1,200 kg',
    'Harvest: Corn',
    '40,500 kg',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

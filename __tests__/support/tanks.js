import {textOf} from './textOf';

const all = (app, testID) => app.screen.queryAllByTestId(testID).map(textOf);

/** The digits on each live card in front. */
export const weightsShown = app => all(app, /^tank-weight-/);

/** The word under each: Settled, Moving, an age and so on. */
export const marksShown = app => all(app, /^tank-mark-/);

/** Goes from any tab to the seeded equipment's page, and presses a button there. */
export async function pressOnEquipment(app, button) {
  await app.openTab('Settings');
  await app.press('Equipment');
  await app.press(app.screen.getByText(app.machine.spec.name));
  await app.press(button);
}

/** Opens the seeded field with the seeded product in every tank. */
export async function startSeededField(app) {
  await app.press('Start a field');
  await app.press('North 160');
  const {tankCount} = await app.database.get('equipment', 'equipment');
  for (let tank = 0; tank < tankCount; tank++) {
    await app.press(app.screen.getByRole('radio', {name: /Corn 111/}));
  }
  await app.advance(5);
}

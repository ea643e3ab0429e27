const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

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

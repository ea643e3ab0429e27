import {openApp} from '../../support/app';
import {weightsShown} from '../../support/tanks';

test('a new farm goes from signing up to a saved field with the right amount', async () => {
  const app = await openApp({signedIn: false});
  const applied = () => app.screen.getByTestId('applied');
  await app.press('New here? Sign up');
  await app.type('Email', 'new@example.com');
  await app.type('Password', 'long enough');
  await app.press('Create account');

  await app.press('Add a field');
  await app.type('Name', 'River flat');
  await app.type('Area', '80');
  await app.press('Save');
  await app.press('Add a product');
  await app.type('Name', 'Corn 111');
  await app.press('Save');
  await app.press('Add equipment');
  await app.type('Name', 'Planter');
  await app.press('Pair scale');
  await app.advance(2);
  await app.press('Planter scale');
  await app.press('Pair');
  await app.advance(10);
  for (const label of ['Left', 'Right']) {
    expect(app.screen.getByText(`Is ${label} empty?`)).toBeOnTheScreen();
    await app.press('Yes, tare it');
    await app.advance(8);
    await app.press('Next');
  }
  await app.press('Done');
  await app.press('Save');
  expect(weightsShown(app)).toEqual(['0', '0']);

  await app.press('Start a field');
  await app.press('River flat');
  await app.press('Corn 111');
  await app.press('Corn 111');
  await app.advance(5);
  for (const tankIndex of [0, 1]) {
    await app.press('Load');
    await app.advance(app.machine.fill(tankIndex, 500) + 15);
    expect(app.screen.getByTestId('offer-amount')).toHaveTextContent(
      '+1,102 lb',
    );
    await app.press('Confirm');
  }
  await app.press('Apply');
  await app.weigh(200, 300);
  await app.press('Finish field');
  await app.advance(10);
  // 500 kg left the tanks, and a new account weighs in pounds.
  expect(applied()).toHaveTextContent(/^1,102 lb.*Corn 111 applied/);

  await app.press('Save');
  expect(app.screen.getByText('Saved')).toBeOnTheScreen();
  expect(applied()).toHaveTextContent(/^1,102 lb/);
  await app.press('Back');
  await app.openTab('Reports');
  expect(app.screen.getAllByText(/1,102 lb/)[0]).toBeOnTheScreen();
});

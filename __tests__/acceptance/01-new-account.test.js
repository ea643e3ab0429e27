import {openApp} from '../support/app';

test('Check 1: a new account opens Home on the empty state, and its lists are empty', async () => {
  const app = await openApp({signedIn: false});
  const see = async text =>
    expect(
      await app.screen.findByText(text, {}, {timeout: 20_000}),
    ).toBeOnTheScreen();
  await app.press('New here? Sign up');
  await app.type('Email', 'new@example.com');
  await app.type('Password', 'long enough');
  await app.press('Create account');
  await app.advance(5);
  await see('Add a field and a product to begin');
  expect(app.screen.queryByText('Start a field')).toBeNull();

  await app.openTab('Inventory');
  await see('No lots yet');
  await app.openTab('Reports');
  await see('No finished sessions');
  await app.openTab('Settings');
  for (const list of ['Fields', 'Products', 'Equipment']) {
    await app.press(list);
    await see(`No ${list.toLowerCase()} yet`);
    await app.press('Back');
  }
});

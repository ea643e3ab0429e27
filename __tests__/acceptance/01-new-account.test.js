import {openApp} from '../support/app';

test('Check 1: a new account opens Home on the empty state, and its lists are empty', async () => {
  const app = await openApp({signedIn: false});
  await app.press('New here? Sign up');
  await app.type('Email', 'new@example.com');
  await app.type('Password', 'long enough');
  await app.press('Create account');
  await app.advance(5);
  app.see('Add a field and a product to begin');
  expect(app.screen.queryByText('Start a field')).toBeNull();

  await app.openTab('Display');
  app.see('No devices yet');
  await app.openTab('Inventory');
  app.see('No lots yet');
  await app.openTab('Reports');
  app.see('No finished sessions');
  await app.openTab('Settings');
  for (const list of ['Fields', 'Products', 'Equipment']) {
    await app.press(list);
    app.see(`No ${list.toLowerCase()} yet`);
    await app.press('Back');
  }
});

import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

test('a new account keeps its field and units through an offline relaunch and a sign-out', async () => {
  const phone = await demo.openPhone({width: 360, height: 640});
  const enter = async button => {
    await phone.type('Email', 'new@example.com');
    await phone.type('Password', 'long enough');
    await phone.press(button);
  };
  const openFields = async () => {
    await phone.openTab('Settings');
    await phone.press('Fields');
  };

  await phone.press('New here? Sign up');
  await enter('Create account');
  await phone.openTab('Settings');
  await phone.set({online: false});
  await phone.press('Hectares');
  await openFields();
  await phone.press('Add field');
  await phone.type('Name', 'River flat');
  await phone.type('Area', '64,5');
  await phone.press('Save');
  await phone.see('64.5 ha');

  await phone.page.reload();
  await phone.openTab('Settings');
  await phone.press('Sign out');
  await phone.see('2 records not backed up');
  await phone.press('Sign out');

  await phone.set({online: true});
  await enter('Sign in');
  await openFields();
  await phone.see('64.5 ha');

  await phone.page.reload();
  await phone.openTab('Settings');
  await phone.press('Delete account');
  await phone.page.keyboard.press('Escape');
  await phone.press('Delete account');
  await phone.type('Password', 'long enough');
  await phone.press('Delete');
  await phone.see('have been deleted');
  assert.doesNotMatch(
    await phone.page.evaluate(() => JSON.stringify({...localStorage})),
    /River flat|new@example/,
  );
  await phone.close();
});

test('a list of 300 fields mounts only the rows near the screen, wherever it is scrolled to', async () => {
  const post = async (path, body, token) => {
    const response = await fetch(demo.url + path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    return response.json();
  };
  const login = {email: 'large@example.com', password: 'long enough'};
  const {token} = await post('/auth/signup', login);
  const records = Array.from({length: 300}, (_, index) => ({
    table: 'fields',
    record: {
      id: `field-${index}`,
      name: `Section ${index}`,
      areaHa: 10,
      updatedAt: new Date().toISOString(),
      deleted: false,
    },
  }));
  await post('/sync/push', {records}, token);

  const phone = await demo.openPhone({width: 360, height: 640});
  await phone.type('Email', login.email);
  await phone.page.keyboard.press('Enter');
  await phone.page.keyboard.type(`${login.password}\n`);
  await phone.openTab('Settings');
  await phone.press('Fields');
  await phone.see('Section 0');
  await phone.page.mouse.move(180, 320);
  for (let step = 0; step < 12; step++) {
    await phone.page.mouse.wheel(0, 7);
    await phone.page.waitForTimeout(150);
    const mounted = await phone.screen.getByText(/^Section/).count();
    assert.ok(mounted < 50, `${mounted} rows are mounted`);
  }
  await phone.close();
});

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
  await phone.close();
});

import {openApp} from '../../support/app';

test('a phone that has yet to hear from the server says that records may be on their way', async () => {
  const app = await openApp({switches: {online: false}});
  app.see(/Your records appear here once the server answers/);
  await app.set({online: true});
  await app.advance(10);
  app.see(/^The app weighs what leaves your tanks/);
});

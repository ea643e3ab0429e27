import {ServerClient} from '../../src/tasks/ServerClient';

function clientWith(answer) {
  const fetch = jest.fn(answer);
  const access = () => ({url: 'http://server.invalid', token: null});
  return {fetch, server: new ServerClient({fetch}, access)};
}

test.each([
  [
    'a dropped connection',
    () => Promise.reject(new TypeError('Network request failed')),
    {message: /^No answer/, status: null, tries: 2},
  ],
  [
    "a hotspot's own page",
    async () => new Response('<h1>Log in</h1>', {status: 401}),
    {message: /^No answer/, status: null, tries: 2},
  ],
  [
    'a time-out',
    (_, {signal}) =>
      new Promise((_resolve, reject) => {
        signal.onabort = () => reject(signal.reason);
      }),
    {message: /^No answer/, status: null, tries: 1, timeoutMs: 1},
  ],
  [
    "the server's refusal",
    async () => Response.json({message: 'Sharing is off.'}, {status: 403}),
    {message: /^Sharing is off.$/, status: 403, tries: 1},
  ],
])('%s is worded and retried as it should be', async (_, answer, expected) => {
  const {fetch, server} = clientWith(answer);
  const {message, status, tries, timeoutMs} = expected;
  const error = await server
    .call('GET', '/health', undefined, {timeoutMs})
    .catch(thrown => thrown);
  expect(error.message).toMatch(message);
  expect(error.status).toBe(status);
  expect(fetch).toHaveBeenCalledTimes(tries);
});

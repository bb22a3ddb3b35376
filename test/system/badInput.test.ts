import { LIMITS } from '@tiltwatch/contracts';
import { afterAll, expect, test } from 'vitest';
import { createManualClock } from '../support/manualClock';
import { startTestServer } from '../support/testServer';
import { callRoute, createRouteInputs, getRouteName, listEndpoints } from './routeCalls';

const BAD_PARAMETERS = ['%00', '%ED%A0%80', '..%2F..%2Fsecret', "1'%20OR%20'1"];
const BAD_VALUES = ['a\u0000b', '\uD800', '0000-01-01', 1e300, null, [{}]];

const server = await startTestServer({ clock: createManualClock() });
afterAll(() => server.close());
const manager = await server.addUser({ canManage: true });
const { buildInput } = await createRouteInputs(server, manager);

/** Returns the route's valid input once for each field and bad value, with that one field replaced. */
function listBadInputs(endpoint) {
  const input = buildInput(endpoint);
  const replaceFields = (part, names, values) =>
    names.flatMap((name) =>
      values.map((value) => ({ ...input, [part]: { ...input[part], [name]: value } })),
    );
  return [
    ...replaceFields('params', Object.keys(input.params), BAD_PARAMETERS),
    ...replaceFields('query', Object.keys(endpoint.query?.shape ?? {}), BAD_VALUES),
    ...replaceFields('body', Object.keys(endpoint.body?.shape ?? {}), BAD_VALUES),
    ...(endpoint.body ? [undefined, []].map((body) => ({ ...input, body })) : []),
  ];
}

const postLoginText = (body: string) =>
  fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  }).then((response) => response.json());

test('no bad value in any field of any route gives a 500', async () => {
  const failures: string[] = [];
  for (const endpoint of listEndpoints(server)) {
    for (const input of listBadInputs(endpoint)) {
      const { status } = await callRoute(manager.api, endpoint, input);
      if (status === 500 || status === 503)
        failures.push(`${getRouteName(endpoint)} ${JSON.stringify(input)}`);
    }
  }
  expect(failures).toEqual([]);
});

test.each([
  ['/recordings?date=2027-02-30', 'date: Expected a calendar date as YYYY-MM-DD'],
  [
    '/recordings?date=2027-02-03&tz=Mars/Olympus',
    'tz: Expected an IANA time zone, such as Europe/Berlin',
  ],
  [
    `/alarms?limit=${LIMITS.maxPageSize + 1}`,
    `limit: Too big: expected number to be <=${LIMITS.maxPageSize}`,
  ],
])('GET %s names the cause', async (path, message) => {
  expect(await manager.api.get(path)).toMatchObject({ status: 400, body: { message } });
});

test('malformed JSON is named, and not quoted back', async () => {
  expect(await postLoginText('{"password": hunter2}')).toEqual({
    code: 'invalid_request',
    message: 'The request body is not valid JSON.',
  });
});

test('a body past the size limit is refused', async () => {
  expect(
    await postLoginText(JSON.stringify({ password: 'x'.repeat(LIMITS.maxBodyBytes) })),
  ).toMatchObject({ code: 'body_too_large' });
});

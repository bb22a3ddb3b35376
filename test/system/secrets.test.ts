import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { endpoints } from '@tiltwatch/contracts';
import { afterAll, expect, test } from 'vitest';
import { runAdminCommand } from '../support/adminCommand';
import { startTestServer } from '../support/testServer';
import { callRoute, createRouteInputs, listEndpoints } from './routeCalls';

const server = await startTestServer();
afterAll(() => server.close());
const manager = await server.addUser({ canManage: true });
const { buildInput, camera, deviceIds } = await createRouteInputs(server, manager);
const credentials = [
  camera.password,
  manager.password,
  manager.vmsToken,
  server.environment.TILTWATCH_SECRET,
];
const grants = [endpoints.getStill, endpoints.getRecordingFile].map(
  (endpoint) => buildInput(endpoint).params.grant,
);

function findSecrets(text: string, secrets: string[]): string[] {
  const listEncodings = (secret: string) => [
    secret,
    encodeURIComponent(secret),
    Buffer.from(secret).toString('hex'),
  ];
  return secrets.filter((secret) =>
    listEncodings(secret).some((encoding) => text.includes(encoding)),
  );
}

async function collectReplies() {
  const keepsAccess = ({ method, path }) =>
    method !== 'DELETE' && !/refresh|logout|reboot/.test(path);
  const replies: unknown[] = [];
  for (const endpoint of listEndpoints(server).filter(keepsAccess)) {
    replies.push((await callRoute(manager.api, endpoint, buildInput(endpoint))).body);
  }
  for (const args of [
    ['device', 'list'],
    ['device', 'check', deviceIds[0]],
    ['user', 'list'],
  ]) {
    replies.push(await runAdminCommand(server.environment, [...args, '--json']));
  }
  return JSON.stringify(replies);
}

const successReplies = await collectReplies();
camera.setOffline(true);
const failureReplies = await collectReplies();

test('no reply or error holds a token or password', () => {
  expect(failureReplies).toContain('camera_failed');
  expect(findSecrets(successReplies + failureReplies, credentials)).toEqual([]);
});

test('the debug log holds no token, password or grant', () => {
  const log = server.logLines.join('');
  expect(log).toContain('/streams/:grant/still');
  expect(findSecrets(log, [...credentials, ...grants])).toEqual([]);
});

test('a database dump holds no token, password or grant', async () => {
  const { stdout: dump } = await promisify(execFile)('pg_dump', [server.environment.DATABASE_URL]);
  expect(dump).toContain(camera.url);
  expect(findSecrets(dump, [...credentials, ...grants])).toEqual([]);
});

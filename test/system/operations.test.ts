import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startSimulatedCamera } from '../../dev/cameras';
import { createApiClient } from '../support/apiClient';
import { createMediaFixtures } from '../support/mediaFixtures';
import { ROOT_DIRECTORY, startServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer, TEST_PASSWORD } from '../support/testServer';

async function createEmptySite() {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tiltwatch-test-'));
  onTestFinished(() => Promise.all([database.drop(), rm(dataDirectory, { recursive: true })]));
  return {
    DATABASE_URL: database.url,
    TILTWATCH_DATA_DIR: dataDirectory,
    TILTWATCH_SECRET: 'z'.repeat(32),
  };
}

async function startProductionServer(environment) {
  const serverProcess = await startServerProcess(environment);
  onTestFinished(serverProcess.kill);
  return serverProcess;
}

/** Returns the lines of the first shell block after `heading` in a page of the docs. */
async function readDocumentedCommands(page: string, heading: string) {
  const text = await readFile(path.join(ROOT_DIRECTORY, 'docs', page), 'utf8');
  return /```sh\n([^]*?)\n```/.exec(text.split(heading)[1])![1].split('\n');
}

function runShell(command: string, { cwd = ROOT_DIRECTORY, environment, input = '' }) {
  const result = promisify(exec)(command, { cwd, env: { ...process.env, ...environment } });
  if (input) result.child.stdin!.end(input);
  return result;
}

test('the getting-started page leads from an empty database to a live camera', async () => {
  const environment = await createEmptySite();
  const camera = await startSimulatedCamera({ username: 'admin', password: TEST_PASSWORD });
  onTestFinished(camera.close);
  const commands = await readDocumentedCommands('getting-started.md', '## Five commands');
  expect(commands).toEqual([
    'npm run build',
    ...Array(3).fill(expect.stringMatching(/^npm run admin/)),
    'npm start',
  ]);

  for (const command of commands.slice(1, -1)) {
    await runShell(command.replace('CAMERA_HOST', `127.0.0.1:${camera.port}`), {
      environment,
      input: TEST_PASSWORD,
    });
  }
  const { url } = await startProductionServer(environment);

  const login = await createApiClient(url).post('/auth/login', {
    username: 'alice',
    password: TEST_PASSWORD,
  });
  const api = createApiClient(
    url,
    (await createApiClient(url).post('/auth/vms-session', login.body)).body.vmsToken,
  );
  const [device] = (await api.get('/devices')).body.items;
  const [source] = (await api.post(`/devices/${device.id}/stream`)).body.sources;
  expect((await api.get(source.url)).headers.get('content-type')).toBe('image/jpeg');
});

test('a server with no users logs the command that adds the first', async () => {
  const { logLines } = await startProductionServer(await createEmptySite());
  expect(logLines.join()).toContain('npm run admin -- user add NAME --manage');
});

test('SIGTERM ends the server cleanly', async () => {
  expect(await (await startProductionServer(await createEmptySite())).stop()).toBe(0);
});

test('an unreachable database is named, with no stack trace', async () => {
  const environment = await createEmptySite();
  await expect(
    startServerProcess({ ...environment, DATABASE_URL: `${environment.DATABASE_URL}_missing` }),
  ).rejects.toThrow(
    /^Tiltwatch cannot start.\nCannot connect to PostgreSQL with DATABASE_URL: .*\n$/,
  );
});

test("the runbook's backup restores everything, images and camera logins included", async () => {
  const original = await startTestServer();
  onTestFinished(original.close);
  const user = await original.addUser();
  const device = await original.addCamera({ users: [user] });
  const photo = await createMediaFixtures(original).addAlarmPhoto(device.deviceId, Date.now());
  const { body: preset } = await user.api.post(`${device.path}/presets`, {
    kind: 'home',
    name: 'Home',
  });
  const readSite = (api) =>
    Promise.all(
      ['/alarms', '/photos', `${device.path}/presets`, photo.url, preset.thumbnailUrl].map(
        async (url) => (await api.get(url)).body,
      ),
    );
  const environment = {
    ...(await createEmptySite()),
    TILTWATCH_SECRET: original.environment.TILTWATCH_SECRET,
  };
  const cwd = await mkdtemp(path.join(tmpdir(), 'tiltwatch-backup-'));
  onTestFinished(() => rm(cwd, { recursive: true }));

  await runShell((await readDocumentedCommands('runbook.md', '### Back up')).join(' && '), {
    cwd,
    environment: original.environment,
  });
  await runShell((await readDocumentedCommands('runbook.md', '### Restore')).join(' && '), {
    cwd,
    environment,
  });

  const restoredApi = createApiClient(
    (await startProductionServer(environment)).url,
    user.vmsToken,
  );
  expect(await readSite(restoredApi)).toEqual(await readSite(user.api));
  expect((await restoredApi.post(`${device.path}/presets/${preset.id}/goto`)).status).toBe(204);
});

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { connectClient } from '@tiltwatch/server/database/connectClient';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { claimDevDatabase } from '../devDatabase';
import { readDevSettings } from '../devSettings';

let database: Awaited<ReturnType<typeof createTestDatabase>>;

async function runSql(sql: string) {
  const client = await connectClient(database.url);
  return (await client.query(sql).finally(() => client.end())).rows;
}

const listTables = () => runSql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
const buildUrl = (parts: Partial<URL>) => Object.assign(new URL(database.url), parts).href;
const generateName = () => `tiltwatch_test_${randomBytes(8).toString('hex')}`;

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(async () => {
  await runSql('DROP TABLE IF EXISTS users, tiltwatch_dev_marker');
});
afterAll(() => database.drop());

describe('the seeding guard', () => {
  it('accepts a database that it marked while it was empty', async () => {
    await claimDevDatabase(database.url);
    await runSql('CREATE TABLE users ()');

    await expect(claimDevDatabase(database.url)).resolves.toBeUndefined();
  });

  it('refuses an unmarked database with tables, and leaves it unchanged', async () => {
    await runSql('CREATE TABLE users ()');

    await expect(claimDevDatabase(database.url)).rejects.toThrow('gets no test logins');
    expect(await listTables()).toEqual([{ tablename: 'users' }]);
  });
});

describe('the database messages', () => {
  it('says how to start PostgreSQL when no server answers', async () => {
    const server = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

    await expect(claimDevDatabase(buildUrl({ host }))).rejects.toThrow(
      /No PostgreSQL server answers at 127.0.0.1.*service postgresql start.*brew services start/s,
    );
  });

  it('gives the role command and DATABASE_URL, but not the password, for a refused login', async () => {
    const url = buildUrl({ username: generateName(), password: 'incorrect-password' });

    const error = await claimDevDatabase(url).catch((reason) => reason);

    expect(error.message).toMatch(/refused the login.*CREATE ROLE.*export DATABASE_URL=/s);
    expect(error.message).not.toContain('incorrect-password');
  });

  it('gives the ALTER ROLE command when the role may not create a database', async ({ skip }) => {
    const [role] = await runSql('SELECT * FROM pg_roles WHERE rolname = current_user');
    skip(!role.rolsuper && !role.rolcreaterole, 'The role in DATABASE_URL lacks CREATEROLE');
    const name = generateName();
    await runSql(`CREATE ROLE ${name} LOGIN PASSWORD '${name}'`);
    onTestFinished(async () => void (await runSql(`DROP ROLE ${name}`)));

    await expect(
      claimDevDatabase(buildUrl({ username: name, password: name, pathname: name })),
    ).rejects.toThrow(`ALTER ROLE "${name}" CREATEDB`);
  });

  it.each(['localhost:5432/tiltwatch', 'postgres://localhost', 'postgres://localhost:port/name'])(
    'gives the expected form for DATABASE_URL=%s',
    (DATABASE_URL) => {
      expect(() => readDevSettings({ DATABASE_URL })).toThrow('must have the form');
    },
  );
});

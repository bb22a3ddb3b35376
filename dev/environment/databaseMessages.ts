import pg from 'pg';

const REFUSED_LOGIN_SQLSTATE = /^28/;
// pg raises this itself when the server asks for a password and the URL has none.
const MISSING_PASSWORD_MESSAGE = /client password must be/;

function formatCommands(debianCommand: string, homebrewCommand: string): string {
  return `  Debian:    ${debianCommand}\n  Homebrew:  ${homebrewCommand}`;
}

function formatSqlCommands(sql: string): string {
  return formatCommands(`sudo -u postgres psql -c ${sql}`, `psql postgres -c ${sql}`);
}

/** Names the cause and the command that fixes it, but never the password. */
export function describeConnectionFailure(
  { host, port, user }: pg.Client,
  error: NodeJS.ErrnoException,
): string {
  const address = `${host}:${port}`;
  if (
    REFUSED_LOGIN_SQLSTATE.test(error.code ?? '') ||
    MISSING_PASSWORD_MESSAGE.test(error.message)
  ) {
    return [
      `PostgreSQL at ${address} refused the login of role "${user}". Create a role for Tiltwatch:`,
      formatSqlCommands(`"CREATE ROLE tiltwatch_dev LOGIN CREATEDB PASSWORD 'tiltwatch_dev'"`),
      'Then use it:',
      `  export DATABASE_URL=postgres://tiltwatch_dev:tiltwatch_dev@${address}/tiltwatch_dev`,
    ].join('\n');
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${address} refused the connection: ${error.message}`;
  }
  return [
    `No PostgreSQL server answers at ${address} (${error.code ?? error.message}). Start one:`,
    formatCommands('sudo service postgresql start', 'brew services start postgresql'),
    'Or set DATABASE_URL to a server that is running.',
  ].join('\n');
}

export function describeMissingCreateRight({ user = '' }: pg.Client, databaseName: string): string {
  return [
    `Role "${user}" may not create the database "${databaseName}". Give it that right:`,
    formatSqlCommands(`'ALTER ROLE ${pg.escapeIdentifier(user)} CREATEDB'`),
  ].join('\n');
}

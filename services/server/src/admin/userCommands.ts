import { LIMITS, usernameSchema } from '@tiltwatch/contracts';
import type { Command } from 'commander';
import { hashPassword } from '../auth/passwords';
import { insertUser, listPermissions, listUsers, updateUser, type User } from '../auth/userQueries';
import { listAllAssignments } from '../devices/assignmentQueries';
import type { AdminContext, CommandResult, CreateAction } from './adminContext';
import { AdminError } from './adminError';
import { parseArgument, requireUser } from './arguments';
import { formatTable, readPassword, type Terminal } from './terminal';

const describeRole = (user: User) => (user.canManage ? 'device manager' : 'operator');

function convertToJson(user: User) {
  return {
    id: user.id,
    username: user.username,
    permissions: listPermissions(user),
    disabled: user.disabled,
  };
}

async function readNewPasswordHash(terminal: Terminal): Promise<string> {
  const { minPasswordLength, maxPasswordLength } = LIMITS;
  const password = await readPassword(terminal, 'Password:');
  if (password.length < minPasswordLength || password.length > maxPasswordLength) {
    throw new AdminError(
      'invalid_input',
      `The password must have ${minPasswordLength} to ${maxPasswordLength} characters.`,
    );
  }
  if (terminal.stdin.isTTY && (await readPassword(terminal, 'Password again:')) !== password) {
    throw new AdminError('invalid_input', 'The two passwords differ. Nothing was changed.');
  }
  return hashPassword(password);
}

async function addUser(
  { database, terminal }: AdminContext,
  name: string,
  { manage = false },
): Promise<CommandResult> {
  const username = parseArgument('NAME', usernameSchema, name);
  const user = await insertUser(database, {
    username,
    canManage: manage,
    passwordHash: await readNewPasswordHash(terminal),
  });
  if (!user) throw new AdminError('already_exists', `The user "${username}" already exists.`);
  return { json: convertToJson(user), text: `Added the ${describeRole(user)} "${username}".` };
}

async function showUsers({ database }: AdminContext): Promise<CommandResult> {
  const [users, assignments] = await Promise.all([
    listUsers(database),
    listAllAssignments(database),
  ]);
  const rows = users.map((user) => {
    const deviceCount = assignments.find(({ userId }) => userId === user.id)?.deviceIds.length ?? 0;
    return [
      user.username,
      describeRole(user),
      user.disabled ? 'disabled' : 'active',
      String(deviceCount),
    ];
  });
  return {
    json: users.map(convertToJson),
    text: formatTable(['Username', 'Role', 'State', 'Devices'], rows),
  };
}

async function changeUser(
  context: AdminContext,
  user: User,
  change: Partial<User>,
  outcome: string,
): Promise<CommandResult> {
  await updateUser(context.database, user.id, change);
  return { json: convertToJson({ ...user, ...change }), text: `"${user.username}" ${outcome}.` };
}

async function changePassword(context: AdminContext, name: string) {
  const user = await requireUser(context, name);
  const passwordHash = await readNewPasswordHash(context.terminal);
  return changeUser(
    context,
    user,
    { passwordHash },
    'has a new password, and is signed out everywhere',
  );
}

async function setPermission(
  context: AdminContext,
  name: string,
  { manage }: { manage?: boolean },
) {
  if (manage === undefined) throw new AdminError('invalid_input', 'Give --manage or --no-manage.');
  const outcome = manage ? 'can manage devices' : 'cannot manage devices';
  return changeUser(context, await requireUser(context, name), { canManage: manage }, outcome);
}

async function disableUser(context: AdminContext, name: string) {
  return changeUser(
    context,
    await requireUser(context, name),
    { disabled: true },
    'is disabled, and signed out everywhere',
  );
}

async function enableUser(context: AdminContext, name: string) {
  return changeUser(context, await requireUser(context, name), { disabled: false }, 'can sign in');
}

export function addUserCommands(program: Command, createAction: CreateAction): void {
  const user = program.command('user').description('manage accounts');
  user
    .command('add <NAME>')
    .description('add an account, and ask for its password')
    .option('--manage', 'let the user add, configure and delete devices')
    .action(createAction(addUser));
  user.command('list').description('list the accounts').action(createAction(showUsers));
  user
    .command('password <NAME>')
    .description('set a new password, and end all sessions')
    .action(createAction(changePassword));
  user
    .command('set <NAME>')
    .description("change a user's permission")
    .option('--manage', 'grant the manage permission')
    .option('--no-manage', 'revoke it')
    .action(createAction(setPermission));
  user
    .command('disable <NAME>')
    .description('block sign-in, and end all sessions')
    .action(createAction(disableUser));
  user.command('enable <NAME>').description('allow sign-in again').action(createAction(enableUser));
}

import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import { idSchema, printableTextSchema, timestampSchema } from './primitives';

export const TOKEN_LIFETIME_MS = 60 * 60_000;
export const SESSION_IDLE_LIFETIME_MS = 30 * 24 * 60 * 60_000;

export const permissionSchema = z.enum(['view', 'manage']);
export type Permission = z.infer<typeof permissionSchema>;

export const usernameSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\s+/g, ' ').trim())
  .min(1)
  .max(LIMITS.maxUsernameLength)
  .pipe(printableTextSchema);

export const credentialsSchema = z.object({
  username: usernameSchema,
  password: z.string().min(1).max(LIMITS.maxPasswordLength),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const vmsSessionSchema = z.object({
  userId: idSchema,
  username: z.string(),
  vmsToken: z.string(),
  expiresAt: timestampSchema,
  permissions: z.array(permissionSchema),
});
export type VmsSession = z.infer<typeof vmsSessionSchema>;

const sessionTokenSchema = z.object({ sessionToken: z.string().min(1).max(200) });

export const authEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 once the server is ready, and 503 while its database is unreachable.',
    response: z.object({ status: z.literal('ok') }),
  }),
  logIn: defineEndpoint({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Checks a username and password. The session token is good for one exchange.',
    body: credentialsSchema,
    response: sessionTokenSchema,
  }),
  createVmsSession: defineEndpoint({
    method: 'POST',
    path: '/auth/vms-session',
    access: 'public',
    summary: 'Exchanges a session token for the bearer token.',
    body: sessionTokenSchema,
    response: vmsSessionSchema,
  }),
  getSession: defineEndpoint({
    method: 'GET',
    path: '/auth/session',
    access: 'view',
    summary: 'Returns the user of the bearer token.',
    response: vmsSessionSchema.pick({ userId: true, username: true, permissions: true }),
  }),
  refreshSession: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary:
      'Replaces the bearer token, which may have expired. The old token can refresh again until the new one is used.',
    response: vmsSessionSchema,
  }),
  logOut: defineEndpoint({
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    summary: 'Ends the session of the bearer token, which may have expired.',
  }),
};

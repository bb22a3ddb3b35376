import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema, timestampSchema } from './primitives';

export const STEERING = {
  minSpeed: 1,
  maxSpeed: 5,
  defaultSpeed: 3,
  /** How often the app repeats the move of a hold. */
  repeatIntervalMs: 150,
  /** The server ends a hold this long after its last move. */
  holdTimeoutMs: 500,
  /** Another user can take over this long after a release. */
  takeoverDelayMs: 2000,
  minIdleMinutes: 1,
  maxIdleMinutes: 240,
} as const;

const axisSchema = z.number().min(-1).max(1);

/** Positive pan is right, positive tilt is up, and positive zoom is in. */
export interface PtzVector {
  pan: number;
  tilt: number;
  zoom: number;
}

export const speedSchema = z.int().min(STEERING.minSpeed).max(STEERING.maxSpeed);

export const moveCommandSchema = z.object({
  holdId: idSchema,
  seq: z.int().min(0),
  pan: axisSchema.default(0),
  tilt: axisSchema.default(0),
  zoom: axisSchema.default(0),
  speed: speedSchema.default(STEERING.defaultSpeed),
});
export type MoveCommand = z.infer<typeof moveCommandSchema>;

export const steeringSettingsSchema = z.object({
  reversePan: z.boolean(),
  reverseTilt: z.boolean(),
  idleAction: z.enum(['stay', 'home', 'tour']),
  idleMinutes: z.int().min(STEERING.minIdleMinutes).max(STEERING.maxIdleMinutes),
});
export type SteeringSettings = z.infer<typeof steeringSettingsSchema>;

export const steeringStateSchema = z.object({
  deviceId: idSchema,
  steeredBy: z
    .object({ userId: idSchema, username: z.string(), since: timestampSchema })
    .nullable()
    .describe('Who holds the camera. Null once another user can take over.'),
  settings: steeringSettingsSchema,
});
export type SteeringState = z.infer<typeof steeringStateSchema>;

export const steeringEndpoints = {
  moveCamera: defineEndpoint({
    method: 'POST',
    path: '/devices/:deviceId/ptz/move',
    access: 'view',
    capabilities: ['ptz', 'zoom'],
    requiresOnline: true,
    summary: 'Starts or continues a hold. Repeat it every 150 ms with a rising seq.',
    body: moveCommandSchema,
  }),
  stopCamera: defineEndpoint({
    method: 'POST',
    path: '/devices/:deviceId/ptz/stop',
    access: 'view',
    capabilities: ['ptz', 'zoom'],
    summary: 'Ends a hold for good, and stops the camera.',
    body: z.object({ holdId: idSchema }),
  }),
  getSteering: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId/ptz',
    access: 'view',
    capabilities: ['ptz', 'zoom'],
    summary: 'Returns who is steering, and the steering settings.',
    response: steeringStateSchema,
  }),
  updateSteeringSettings: defineEndpoint({
    method: 'PATCH',
    path: '/devices/:deviceId/ptz/settings',
    access: 'manage',
    capabilities: ['ptz'],
    requiresOnline: true,
    summary: 'Reverses an axis, or sets what the camera does when left alone.',
    body: steeringSettingsSchema.partial(),
    response: steeringStateSchema,
  }),
};

import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  relativeUrlSchema,
  timestampSchema,
} from './primitives';

export const PATROL = {
  maxPointCount: 16,
  minTourPointCount: 2,
  minDwellSec: 5,
  maxDwellSec: 120,
  defaultDwellSec: 10,
} as const;

const dwellSecSchema = z.int().min(PATROL.minDwellSec).max(PATROL.maxDwellSec);

export const presetSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  kind: z.enum(['home', 'patrol']),
  name: z.string(),
  order: z.int(),
  dwellSec: dwellSecSchema,
  lost: z.boolean().describe('The camera no longer has this position. Tours skip it.'),
  thumbnailUrl: relativeUrlSchema.nullable(),
  savedAt: timestampSchema.describe('When the position or its thumbnail was last saved.'),
});
export type Preset = z.infer<typeof presetSchema>;

export const tourStateSchema = z.object({
  deviceId: idSchema,
  running: z.boolean(),
  phase: z
    .enum(['stopped', 'moving', 'dwelling', 'waiting'])
    .describe('A tour is waiting while its camera is offline or busy.'),
  currentPresetId: idSchema.nullable(),
  nextPresetId: idSchema.nullable(),
  dwellRemainingMs: z
    .int()
    .nullable()
    .describe("Relative, so that a phone's clock error does not matter."),
  lastStop: z
    .object({
      reason: z.enum(['switched_off', 'manual_input', 'too_few_points', 'device_deleted']),
      username: z.string().nullable(),
      at: timestampSchema,
    })
    .nullable(),
});
export type TourState = z.infer<typeof tourStateSchema>;

const presetAccess = { access: 'view', capabilities: ['ptz'] } as const;

export const presetEndpoints = {
  listPresets: defineEndpoint({
    ...presetAccess,
    method: 'GET',
    path: '/devices/:deviceId/presets',
    summary: 'Lists the home position, then the patrol points in tour order.',
    response: createPageSchema(presetSchema),
  }),
  createPreset: defineEndpoint({
    ...presetAccess,
    method: 'POST',
    path: '/devices/:deviceId/presets',
    requiresOnline: true,
    summary: 'Saves the current position. A new home replaces the old one.',
    body: z.object({
      kind: presetSchema.shape.kind,
      name: nameSchema,
      dwellSec: dwellSecSchema.default(PATROL.defaultDwellSec),
    }),
    response: presetSchema,
  }),
  reorderPresets: defineEndpoint({
    ...presetAccess,
    method: 'PUT',
    path: '/devices/:deviceId/presets/order',
    summary: 'Sets the tour order. Points that are not named follow in their present order.',
    body: z.object({ presetIds: z.array(idSchema).max(PATROL.maxPointCount) }),
    response: createPageSchema(presetSchema),
  }),
  updatePreset: defineEndpoint({
    ...presetAccess,
    method: 'PATCH',
    path: '/devices/:deviceId/presets/:presetId',
    summary: 'Renames a point, or sets its dwell.',
    body: z.object({ name: nameSchema, dwellSec: dwellSecSchema }).partial(),
    response: presetSchema,
  }),
  savePresetPosition: defineEndpoint({
    ...presetAccess,
    method: 'POST',
    path: '/devices/:deviceId/presets/:presetId/position',
    requiresOnline: true,
    summary: 'Updates a point to the current position. This also restores a lost point.',
    response: presetSchema,
  }),
  goToPreset: defineEndpoint({
    ...presetAccess,
    method: 'POST',
    path: '/devices/:deviceId/presets/:presetId/goto',
    requiresOnline: true,
    summary: 'Sends the camera to a point, and stops the tour.',
  }),
  deletePreset: defineEndpoint({
    ...presetAccess,
    method: 'DELETE',
    path: '/devices/:deviceId/presets/:presetId',
    summary: 'Deletes a point.',
  }),
  getPresetThumbnail: defineEndpoint({
    ...presetAccess,
    method: 'GET',
    path: '/devices/:deviceId/presets/:presetId/thumbnail',
    summary: 'Returns the view from a point.',
    mediaType: 'image/jpeg',
  }),
  getTour: defineEndpoint({
    ...presetAccess,
    method: 'GET',
    path: '/devices/:deviceId/tour',
    summary: 'Returns the state of the tour.',
    response: tourStateSchema,
  }),
  setTour: defineEndpoint({
    ...presetAccess,
    method: 'POST',
    path: '/devices/:deviceId/tour',
    summary: 'Starts the tour at its first point, resumes it at the next one, or stops it.',
    body: z.object({ running: z.boolean(), resume: z.boolean().default(false) }),
    response: tourStateSchema,
  }),
};

import type { Queryable } from '@tiltwatch/server/database/database';
import { listDeviceRecords } from '@tiltwatch/server/devices/deviceQueries';
import express, { type Router } from 'express';
import * as z from 'zod';
import type { PreviewServer } from '../previewServer/previewServer';
import { createAccountControls } from './accountControls';
import { changeCamera, summarizeCamera } from './cameraControls';
import { DEV_API_PATH, type DevCommand, devCommandSchema, type DevState } from './devApiContract';
import type { DevCamera } from './devCameras';
import { findCameraRecord } from './seedDatabase';
import { TEST_LOGINS } from './testLogins';

/** Serves the dev page: a GET returns the `DevState`, and a POST runs a `DevCommand`. */
export function createDevApi(
  database: Queryable,
  cameras: DevCamera[],
  preview: PreviewServer,
): Router {
  const accountControls = createAccountControls(database, cameras);
  let airplaneMode = false;

  async function getState(): Promise<DevState> {
    const records = await listDeviceRecords(database);
    return {
      airplaneMode,
      accounts: await Promise.all(TEST_LOGINS.map(accountControls.summarizeAccount)),
      cameras: cameras.map((camera) => summarizeCamera(camera, findCameraRecord(records, camera))),
    };
  }

  /** Returns false if the command names an unknown camera or login. */
  async function runCommand(command: DevCommand): Promise<boolean> {
    if (command.type === 'setAirplaneMode') {
      airplaneMode = command.enabled;
      preview.setApiReachable(!airplaneMode);
      return true;
    }
    if (command.type === 'changeCamera') {
      const camera = cameras.find(
        ({ simulator }) => simulator.serialNumber === command.serialNumber,
      );
      if (camera) changeCamera(camera, command.change);
      return camera !== undefined;
    }
    const login = TEST_LOGINS.find(({ username }) => username === command.username);
    if (login) await accountControls[command.type](login);
    return login !== undefined;
  }

  return express
    .Router()
    .get(DEV_API_PATH, async (_request, response) => response.json(await getState()))
    .post(DEV_API_PATH, express.json(), async (request, response) => {
      const { data: command, error } = devCommandSchema.safeParse(request.body);
      if (error) return response.status(400).type('text').send(z.prettifyError(error));
      return response.sendStatus((await runCommand(command)) ? 204 : 404);
    });
}

import { endpoints, hasCapability, type Device, type PtzVector } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import type { GetSteeringWorker } from './steeringWorker';

function checkAxes(device: Device, { pan, tilt, zoom }: PtzVector): void {
  if ((pan !== 0 || tilt !== 0) && !hasCapability(device, 'ptz')) {
    throw new ApiError(
      'capability_missing',
      'pan and tilt must be 0: the device lacks the capability ptz.',
    );
  }
  if (zoom !== 0 && !hasCapability(device, 'zoom')) {
    throw new ApiError(
      'capability_missing',
      'zoom must be 0: the device lacks the capability zoom.',
    );
  }
}

export function addSteeringRoutes({ routes }: ServerContext, getWorker: GetSteeringWorker): void {
  routes.addRoute(endpoints.moveCamera, async ({ session, device, body }) => {
    checkAxes(device, body);
    const { controller, flushTour } = getWorker(device.id);
    await controller.moveCamera(session, body);
    await flushTour();
  });

  routes.addRoute(endpoints.stopCamera, ({ session, device, body }) =>
    getWorker(device.id).controller.stopHold(session, body.holdId),
  );

  routes.addRoute(endpoints.getSteering, ({ device }) =>
    getWorker(device.id).controller.getSteeringState(),
  );

  routes.addRoute(endpoints.updateSteeringSettings, ({ device, body }) =>
    getWorker(device.id).updateSettings(body),
  );

  routes.addRoute(endpoints.getTour, ({ device }) =>
    getWorker(device.id).controller.getTourState(),
  );

  routes.addRoute(endpoints.setTour, async ({ session, device, body }) => {
    const { controller, flushTour } = getWorker(device.id);
    if (body.running) controller.startTour(session, body);
    else controller.stopTour(session);
    await flushTour();
    return controller.getTourState();
  });
}

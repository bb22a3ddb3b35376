import { endpoints, type Device } from '@tiltwatch/contracts';
import type { ServerContext } from '../serverContext';
import { publishOutputs, readOutputs, switchOutput } from './outputs';
import { createTalkWorker } from './talkWorker';
import { readAudioLevels, writeAudioLevels } from './volume';

export function startControls(context: ServerContext): void {
  const { routes, cameras, events, database, tasks } = context;
  const getTalkWorker = cameras.startWorkers((camera) => createTalkWorker(context, camera));

  function getUsedCamera(device: Device) {
    const camera = cameras.getCamera(device.id);
    camera.markUsed();
    return camera;
  }

  events.on('camera.outputChanged', (deviceId) => {
    tasks.runTask('publish outputs', () => publishOutputs(events, cameras.getCamera(deviceId)));
  });

  routes.addRoute(endpoints.getOutputs, ({ device }) => readOutputs(getUsedCamera(device)));
  routes.addRoute(endpoints.setSiren, ({ device, body }) =>
    switchOutput(events, getUsedCamera(device), 'siren', body.on),
  );
  routes.addRoute(endpoints.setLight, ({ device, body }) =>
    switchOutput(events, getUsedCamera(device), 'light', body.on),
  );

  routes.addRoute(endpoints.getAudioLevels, ({ device }) =>
    readAudioLevels(database, getUsedCamera(device)),
  );
  routes.addRoute(endpoints.setAudioLevels, ({ device, body }) =>
    writeAudioLevels(database, getUsedCamera(device), body),
  );

  routes.addRoute(endpoints.startTalk, async ({ session, device }) => ({
    talkId: await getTalkWorker(device.id).startTalk(session),
  }));
  routes.addSocketRoute(
    endpoints.streamTalkAudio,
    ({ session, device, params }) =>
      getTalkWorker(device.id).requireTalk(session, params.talkId).attachSocket,
  );
}

import { buildPath, endpoints } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import type { ServerContext } from '../serverContext';
import { startStills } from './stills';
import { createStreamRegistry } from './streamRegistry';
import { startVideo } from './video';

export function startLive(context: ServerContext): void {
  const { routes, cameras, settings } = context;
  const streams = createStreamRegistry(context);
  const prepareStills = startStills(context, streams);
  const listVideoSources = startVideo(context, streams, settings.mediaMtx);
  cameras.startWorkers((camera) => ({ close: () => streams.closeCameraStreams(camera) }));

  // Waits for neither the camera nor MediaMTX, so that neither can delay the other's picture.
  routes.addRoute(endpoints.openStream, ({ session, device }) => {
    const stream = streams.openStream(session, cameras.getCamera(device.id));
    const sources = [...listVideoSources(stream), ...prepareStills(stream)];
    if (sources.length === 0) {
      stream.close();
      throw new ApiError(
        'video_unavailable',
        'The camera has no snapshots, and this server has no MediaMTX settings.',
      );
    }
    return { sources, closeUrl: buildPath(endpoints.closeStream, { grant: stream.grant }) };
  });

  routes.addRoute(endpoints.closeStream, ({ params }) =>
    streams.requireStream(params.grant).close(),
  );
}

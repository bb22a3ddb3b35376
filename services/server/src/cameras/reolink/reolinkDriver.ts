import type { Clock } from '../../runtime/clock';
import type { CameraConnection, CameraDriver } from '../cameraDriver';
import { createLazyValue } from '../onvif/lazyValue';
import { createOnvifDriver } from '../onvif/onvifDriver';
import { fetchAbilities } from './abilities';
import { fetchDescription } from './description';
import { createFirmware } from './firmware';
import { createOutputs } from './outputs';
import { createReolinkClient } from './reolinkClient';
import type { ReolinkContext } from './reolinkContext';
import { createSdCard } from './sdCard';
import { fetchStatus } from './status';
import { createVolume } from './volume';

/** Extends the ONVIF driver with the features that only Reolink's HTTP API has. */
export function createReolinkDriver(connection: CameraConnection, clock: Clock): CameraDriver {
  const { origin } = new URL(connection.vendorApiUrl ?? connection.url);
  const client = createReolinkClient(origin, connection, clock);
  const onvif = createOnvifDriver(connection, clock);
  const abilities = createLazyValue(() => fetchAbilities(client, connection));
  const context: ReolinkContext = { client, onvif, connection, clock, getAbilities: abilities.get };
  const sdCard = createSdCard(context);

  return {
    ...onvif,
    ...createOutputs(context),
    ...createVolume(context),
    sdCard,
    firmware: createFirmware(client),
    describeCamera() {
      abilities.reset();
      return fetchDescription(context);
    },
    getStatus: () => fetchStatus(context, sdCard.getSdStatus),
    async close() {
      await Promise.all([onvif.close(), client.close()]);
    },
  };
}

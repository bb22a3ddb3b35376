import type { Clock } from '../../runtime/clock';
import type { CameraConnection, CameraDriver } from '../cameraDriver';
import type { Abilities } from './abilities';
import type { ReolinkClient } from './reolinkClient';

/** The dependencies that the parts of one Reolink driver share. */
export interface ReolinkContext {
  client: ReolinkClient;
  onvif: CameraDriver;
  connection: CameraConnection;
  clock: Clock;
  /** Cached until the next `describeCamera`. */
  getAbilities(): Promise<Abilities>;
}

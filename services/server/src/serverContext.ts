import type { SessionService } from './auth/sessionService';
import type { Database } from './database/database';
import type { AccessMonitor } from './devices/accessMonitor';
import type { CameraRegistry } from './devices/cameraRegistry';
import type { EventBus } from './events/eventBus';
import type { RouteTable } from './http/routeTable';
import type { Clock } from './runtime/clock';
import type { ImageStore } from './runtime/imageStore';
import type { Logger } from './runtime/logger';
import type { Secrets } from './runtime/secrets';
import type { Settings } from './runtime/settings';
import type { TaskGroup } from './runtime/taskGroup';

export interface CoreServices {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  secrets: Secrets;
  database: Database;
  images: ImageStore;
  events: EventBus;
  /** Closes when the server stops. Work for one camera belongs in that camera's own group. */
  tasks: TaskGroup;
}

/** What each feature is started with. */
export interface ServerContext extends CoreServices {
  routes: RouteTable;
  sessions: SessionService;
  cameras: CameraRegistry;
  access: AccessMonitor;
}

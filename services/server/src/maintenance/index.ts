import type { ServerContext } from '../serverContext';

export function startMaintenance(_context: ServerContext): void {}

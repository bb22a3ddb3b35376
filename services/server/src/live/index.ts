import type { ServerContext } from '../serverContext';

export function startLive(_context: ServerContext): void {}

import type { ServerContext } from '../serverContext';

export function startSteering(_context: ServerContext): void {}

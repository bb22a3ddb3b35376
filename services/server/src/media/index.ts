import type { ServerContext } from '../serverContext';

export function startMedia(_context: ServerContext): void {}

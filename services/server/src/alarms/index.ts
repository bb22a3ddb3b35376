import type { ServerContext } from '../serverContext';

export function startAlarms(_context: ServerContext): void {}

import type { ServerContext } from '../serverContext';

export function startControls(_context: ServerContext): void {}

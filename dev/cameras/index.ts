export type { Quirks } from './quirks';
export { RELAY_OPTIONS, RELAY_TOKENS, SIREN_AUTO_OFF_MS } from './relays';
export { startSimulatedCamera } from './simulatedCamera';
export type * from './types';

export * from './colors';
export * from './elevation';
export * from './interaction';
export * from './radius';
export * from './sizes';
export * from './spacing';
export * from './typography';

export * from './absence';
export * from './balance';
export * from './clip-range';
export * from './entitlement';
export * from './labels';
export * from './leave-days';
export * from './sickness';
export * from './types';

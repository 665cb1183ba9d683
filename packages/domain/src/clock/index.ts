export * from './evidence';
export * from './geofence';
export * from './open-work-period';
export * from './plate-id';
export * from './schedule';
export * from './schemas';
export * from './state-machine';
export * from './types';

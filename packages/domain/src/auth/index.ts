export * from './manager-code';
export * from './schemas';
export * from './types';

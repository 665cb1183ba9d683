export * from './schemas';
export * from './threads';
export * from './types';

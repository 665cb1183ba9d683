export * from './arrays';
export * from './links';
export * from './schemas';
export * from './text';
export * from './types';

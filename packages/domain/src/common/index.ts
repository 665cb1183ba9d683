export * from './arrays';
export * from './links';
export * from './objects';
export * from './schemas';
export * from './text';
export * from './types';

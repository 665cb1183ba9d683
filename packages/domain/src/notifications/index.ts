export * from './changes';
export * from './schemas';
export * from './types';

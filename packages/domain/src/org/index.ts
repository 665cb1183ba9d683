export * from './access';
export * from './defaults';
export * from './profile-rules';
export * from './schemas';
export * from './types';

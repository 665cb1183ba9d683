export * from './feedback';
export * from './navigation';
export * from './query-cache';
export * from './store';
export * from './timeout';
export * from './versioned-storage';

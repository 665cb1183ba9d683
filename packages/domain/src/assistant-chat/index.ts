// What the app shares with the server. It must not load `../assistant`, which is server-only.
export * from './examples';
export * from './schemas';
export * from './types';

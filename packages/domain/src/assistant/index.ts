// This module loads chrono-node and fuse.js. The app imports `../assistant-chat` instead.
export * from './parse-question';
export { toDayRange } from './periods';
export * from './types';

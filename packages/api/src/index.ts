export * from './api-client';
export * from './api-error';
export * from './auth-client';
export * from './http-client';
export * from './route';
export * from './routes';

export * from './bank-holidays';
export * from './date';
export * from './format';
export * from './instant';
export * from './timezone';

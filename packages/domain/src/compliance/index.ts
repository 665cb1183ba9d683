export * from './average-hours';
export * from './document-findings';
export * from './findings';
export * from './types';

export * from './eligibility';
export * from './format';
export * from './shift';
export * from './shift-change';
export * from './types';

export * from './themed-styles';
export * from './tokens';
export * from './typography';

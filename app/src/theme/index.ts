export * from './large-text';
export * from './themed-styles';
export * from './tokens';
export * from './tone-styles';
export * from './typography';

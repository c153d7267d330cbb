export * from './hooks';
export * from './tokens';

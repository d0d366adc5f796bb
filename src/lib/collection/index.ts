export * from './listing';
export * from './patterns';

export * from './colors';
export * from './theme';
export * from './tokens';
export type { TextVariant } from './typography';

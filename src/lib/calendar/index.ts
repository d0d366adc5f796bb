export * from './dayReport';
export * from './timeline';

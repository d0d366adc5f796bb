// Everything that a test of the screens needs.
export * from './builders';
export * from './createTestServices';
export * from './queries';
export * from './renderApp';
export * from './userActions';
export * from './userFlows';

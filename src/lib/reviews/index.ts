export * from './ranking';
export * from './reactions';
export * from './score';
export * from './scoreBand';

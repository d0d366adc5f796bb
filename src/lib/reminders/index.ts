export * from './dueStatus';
export * from './schedulePlan';

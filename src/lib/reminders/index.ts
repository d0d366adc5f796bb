export * from './reminderState';
export * from './schedulePlan';

export * from './calendarDate';
export * from './calendarMonth';

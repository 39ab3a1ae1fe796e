export * from './calendarEntries';
export * from './runningPrograms';
export * from './schedule.validation';

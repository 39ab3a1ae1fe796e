export * from './DayPicker';
export * from './entryText';
export * from './TrainingCalendar';

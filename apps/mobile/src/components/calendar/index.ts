export * from './DayPicker';

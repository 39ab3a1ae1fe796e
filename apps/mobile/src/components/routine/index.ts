export * from './describe';
export * from './RoutineLines';
export * from './RoutinePickerSheet';
export * from './WeekDots';
export * from './WeekTabs';

export * from './MonthlyList';
export * from './NoSessions';
export * from './SessionCard';
export * from './SessionFields';
export * from './SessionList';
export * from './SessionReport';
export * from './SessionSets';
export * from './useSessionForm';

export * from './ClientGate';
export * from './CoachCode';
export * from './CoachOnly';
export * from './CommentThread';
export * from './ProgramDates';
export * from './SessionComments';
export * from './SetDigest';

export * from './device/drafts';
export * from './device/everything';
export * from './device/fakeClock';
export * from './device/fakeDisk';
export * from './device/testPhone';
export * from './device/transport';
export * from './gym';
export * from './standIn/standInServer';

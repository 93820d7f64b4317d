export * from './coins';
export * from './enums';
export * from './limits';
export * from './localDate';
export * from './reviewSchedule';
export * from './streak';
export * from './termKey';
export * from './words';

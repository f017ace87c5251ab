export * from './auth';
export * from './compareRecordVersions';
export * from './errors';
export * from './sync';
export * from './voices';

export * from './catalogIndex';
export * from './search';
export * from './sharing';

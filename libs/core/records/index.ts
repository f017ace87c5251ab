export * from './definition';
export * from './envelope';
export * from './registry';

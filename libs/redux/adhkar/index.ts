export * from './countActions';
export * from './countSelectors';
export * from './itemActions';
export * from './listActions';
export * from './listSelectors';

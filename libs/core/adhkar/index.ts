export * from './history';
export * from './limits';
export * from './lists';
export * from './periods';
export * from './records';
export * from './retention';
export * from './sessions';
export * from './taps';

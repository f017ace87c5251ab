export * from './direction';
export * from './guidance';

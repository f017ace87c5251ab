export * from './useActiveLocation';
export * from './useClockValue';
export * from './useContent';
export * from './useFormatter';
export * from './useKeepAwake';
export * from './useNextPrayer';
export * from './useServices';
export * from './useToday';

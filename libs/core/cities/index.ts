export * from './files';
export * from './nearestCity';
export * from './searchCities';

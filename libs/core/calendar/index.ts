export * from './fasting';
export * from './hijri';
export * from './months';

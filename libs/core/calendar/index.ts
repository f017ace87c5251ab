export * from './fasting';
export * from './hijri';

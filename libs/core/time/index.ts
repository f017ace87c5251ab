export * from './dates';
export * from './zones';

export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getTime: () => number;
}

export * from './axis';
export * from './calculate';
export * from './grid';
export * from './limits';
export * from './quantities';
export * from './tables';

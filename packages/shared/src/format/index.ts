export * from './digits';
export * from './money';

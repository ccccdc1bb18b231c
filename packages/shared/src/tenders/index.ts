export * from './tender-status';

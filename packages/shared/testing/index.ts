export * from './starter-bundle';

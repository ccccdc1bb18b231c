export * from './large-bundle';
export * from './mutations';
export * from './notices';
export * from './spec-only-bundle';
export * from './starter-bundle';
export * from './random';

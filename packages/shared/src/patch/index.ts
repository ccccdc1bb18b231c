export * from './apply-patch';
export * from './create-patch';
export * from './serialize';

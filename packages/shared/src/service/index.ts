export * from './service-hours';
export * from './service-state';
export * from './station-notices';
export * from './step-free';
export * from './travel-times';

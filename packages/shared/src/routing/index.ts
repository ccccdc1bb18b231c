export * from './planner';
export * from './ride-progress';
export * from './route-encoding';
export * from './substitutes';
export * from './trip';
export * from './trip-advice';
export * from './trip-notices';
export * from './trip-timing';

export * from './distance';
export * from './map-links';

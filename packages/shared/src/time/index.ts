export * from './cairo-time';
export * from './iso-date';

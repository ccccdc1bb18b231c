// Each index below names its exports, so that the app evaluates a module only when it is first used.
export * from './bundle';
export * from './channels';
export * from './collections';
export * from './fares';
export * from './format';
export * from './geo';
export * from './media';
export * from './patch';
export * from './routing';
export * from './schematic';
export * from './search';
export * from './service';
export * from './tenders';
export * from './time';

export * from './media-url';

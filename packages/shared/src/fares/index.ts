export * from './rider-categories';
export * from './subscriptions';
export * from './tickets';

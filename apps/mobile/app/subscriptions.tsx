export { SubscriptionsScreen as default } from '../src/features/subscriptions';

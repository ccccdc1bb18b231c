export { SubscriptionsScreen } from './screen/SubscriptionsScreen';

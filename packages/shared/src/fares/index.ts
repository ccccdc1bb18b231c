export { getRiderCategoryIds } from './rider-categories';
export {
  comparePassWithTickets,
  findMatchingPlans,
  getSubscriptionPlans,
  type PassComparison,
} from './subscriptions';
export { findFareEGP, getPosterStationCount, getTicketTiers } from './tickets';

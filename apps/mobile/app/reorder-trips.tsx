export { ReorderTripsScreen as default } from '../src/features/saved-trips';

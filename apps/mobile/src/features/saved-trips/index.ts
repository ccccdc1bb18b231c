export { SavedTripList } from './components/SavedTripList';
export { SavedTripShortcuts } from './components/SavedTripShortcuts';
export { SaveTripButton } from './components/SaveTripButton';
export { ReorderTripsScreen } from './screen/ReorderTripsScreen';

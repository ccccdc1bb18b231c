export { HomePlannerCard } from './components/HomePlannerCard';
export { TripScreen } from './screen/TripScreen';

export { FavouriteStations } from './components/FavouriteStations';
export { StationScreen } from './screen/StationScreen';

export { AdvertisingScreen, CommercialScreen } from './screen/BusinessScreens';

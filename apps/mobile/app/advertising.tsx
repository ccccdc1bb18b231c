export { AdvertisingScreen as default } from '../src/features/business';

export { CommercialScreen as default } from '../src/features/business';

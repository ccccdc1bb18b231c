export { ContactScreen } from './screen/ContactScreen';

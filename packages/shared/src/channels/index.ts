export { findContacts, findHotlines } from './channels';

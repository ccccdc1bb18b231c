export { ComplaintsScreen } from './screen/ComplaintsScreen';
export { PortalScreen } from './screen/PortalScreen';

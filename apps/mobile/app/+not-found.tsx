export { UnknownRouteScreen as default } from '../src/shell/UnknownRouteScreen';

export { createPlaceSearch, type PlaceMatch } from './place-search';
export { createTextSearch, type TextSearch } from './text-search';

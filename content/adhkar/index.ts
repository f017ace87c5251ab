export { buildCatalog } from './buildCatalog';

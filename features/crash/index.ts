export { AppBoundary, guardScreen } from './crash-guards';

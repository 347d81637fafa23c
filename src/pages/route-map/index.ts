export { RouteMapPage } from './ui/RouteMapPage';

export { summariseSurface } from './lib/summarise-surface';
export { useRouteOverlay } from './model/use-route-overlay';
export { DayPills } from './ui/DayPills';
export { LegSummary } from './ui/LegSummary';
export { MissingItineraryScreen } from './ui/MissingItineraryScreen';
export { RouteSummaryBar } from './ui/RouteSummaryBar';
export { StopNumber } from './ui/StopNumber';
export { SurfaceBreakdown } from './ui/SurfaceBreakdown';

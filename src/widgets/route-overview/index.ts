export {
  describeCategory,
  describeStop,
  describeStopTime,
  shortenStopName,
} from './lib/describe-stop';
export { findFuelStop } from './lib/find-fuel-stop';
export { formatUnsealedRange, summariseSurface } from './lib/summarise-surface';
export { getNight, type Night } from './model/night';
export { getStopDetails, type StopDetails } from './model/stop-details';
export { useRouteOverlay } from './model/use-route-overlay';
export { DayPills } from './ui/DayPills';
export { DetailLine } from './ui/DetailLine';
export { ItineraryOutline } from './ui/ItineraryOutline';
export { LegSummary } from './ui/LegSummary';
export { MissingItineraryScreen } from './ui/MissingItineraryScreen';
export { NightDivider } from './ui/NightDivider';
export { Rail } from './ui/Rail';
export { RouteSummaryBar } from './ui/RouteSummaryBar';
export { StopNumber } from './ui/StopNumber';
export { StopSummary } from './ui/StopSummary';
export { SurfaceBreakdown } from './ui/SurfaceBreakdown';
export { TargetWarnings } from './ui/TargetWarnings';
export { WarningStrip } from './ui/WarningStrip';

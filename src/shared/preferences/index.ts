export { usePreferences, useUnits, type Preferences, type Vehicle } from './preferences';

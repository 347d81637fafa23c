export { MapSheet, type MapSheetHandle, type SheetSnapPoint } from './ui/MapSheet';

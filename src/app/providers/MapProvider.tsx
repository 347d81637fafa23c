export { DetailedArchiveProvider as MapProvider } from '@/shared/map';

export { ContentMenu } from './ui/ContentMenu';
export { ReportSheet } from './ui/ReportSheet';

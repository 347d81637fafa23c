export { AppConfigContext, parseAppConfig, useAppConfig, type AppConfig } from './app-config';

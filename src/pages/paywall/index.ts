export { PaywallPage } from './ui/PaywallPage';

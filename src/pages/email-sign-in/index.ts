export { EmailSignInPage } from './ui/EmailSignInPage';

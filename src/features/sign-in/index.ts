export { useSignInOptions } from './model/use-sign-in-options';
export { useSignInCompletion } from './model/use-sign-in-completion';
export { SignInScreen } from './ui/SignInScreen';

import { OnboardingPage } from '@/pages/onboarding';
import { PaywallPage } from '@/pages/paywall';
import { SettingsPage } from '@/pages/settings';
import { SignInPage } from '@/pages/sign-in';

export const accountScreens = {
  Onboarding: { screen: OnboardingPage },
  SignIn: { screen: SignInPage, linking: 'sign-in', options: { animation: 'slide_from_bottom' } },
  Paywall: { screen: PaywallPage, options: { animation: 'slide_from_bottom' } },
  Settings: { screen: SettingsPage, linking: 'settings' },
} as const;

import { DeleteAccountPage } from '@/pages/delete-account';
import { EmailSignInPage } from '@/pages/email-sign-in';
import { DataCreditsPage, PrivacyPage, TermsPage } from '@/pages/legal';
import { OnboardingPage } from '@/pages/onboarding';
import { PaywallPage } from '@/pages/paywall';
import { SettingsPage } from '@/pages/settings';
import { SignInPage } from '@/pages/sign-in';

export const accountScreens = {
  Onboarding: {
    screen: OnboardingPage,
    linking: 'welcome',
    options: { animation: 'none', gestureEnabled: false },
  },
  SignIn: { screen: SignInPage, linking: 'account', options: { animation: 'slide_from_bottom' } },
  EmailSignIn: { screen: EmailSignInPage, linking: 'sign-in' },
  Paywall: { screen: PaywallPage, options: { animation: 'slide_from_bottom' } },
  Settings: { screen: SettingsPage, linking: 'settings' },
  DeleteAccount: { screen: DeleteAccountPage },
  Terms: { screen: TermsPage, linking: 'terms' },
  Privacy: { screen: PrivacyPage, linking: 'privacy' },
  DataCredits: { screen: DataCreditsPage, linking: 'credits' },
} as const;

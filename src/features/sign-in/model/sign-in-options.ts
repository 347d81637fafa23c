export type Provider = 'apple' | 'google';

export const PROVIDER_LABELS: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

export type SignInOptions = {
  providers: Provider[];
  pendingProvider: Provider | null;
  errorMessage: string | null;
  onProviderPress: (provider: Provider) => void;
  onEmailPress: () => void;
  onDocumentPress: (routeName: 'Terms' | 'Privacy') => void;
};

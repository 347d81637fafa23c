import { parseAppConfig } from './app-config';

const VALID_VALUES = {
  apiUrl: 'https://api.saltbush.test',
  supportEmail: 'support@saltbush.test',
  googleClientId: 'client-1',
};

it('names a missing setting', () => {
  expect(() => parseAppConfig({ ...VALID_VALUES, apiUrl: undefined })).toThrow('apiUrl');
});

it('rejects a placeholder URL', () => {
  expect(() => parseAppConfig({ ...VALID_VALUES, apiUrl: 'https://api.example.com' })).toThrow(
    'placeholder',
  );
});

it('defaults to the keyless Open-Meteo service', () => {
  expect(parseAppConfig(VALID_VALUES).forecastApiUrl).toBe('https://api.open-meteo.com');
});

import { describeWeatherCode } from './describe-weather-code';

it('uses the moon for a clear night', () => {
  expect(describeWeatherCode(0, true).icon).toBe('weather-night');
});

it.each([42, null])('gives code %s a neutral label', (code) => {
  expect(describeWeatherCode(code).label).toBe('Weather');
});

import {
  formatCompassPoint,
  formatRainfall,
  formatTemperature,
  formatWaveHeight,
  formatWindSpeed,
} from './format-measurements';

describe.each([
  { format: formatTemperature, value: 20, metric: '20°', imperial: '68°F' },
  { format: formatWindSpeed, value: 16.1, metric: '16 km/h', imperial: '10 mph' },
  { format: formatRainfall, value: 0.4, metric: '0.4 mm', imperial: '0.02 in' },
  { format: formatWaveHeight, value: 1.5, metric: '1.5 m', imperial: '4.9 ft' },
])('$format.name', ({ format, value, metric, imperial }) => {
  it('follows the units', () => {
    expect([format(value, 'metric'), format(value, 'imperial')]).toEqual([metric, imperial]);
  });

  it('shows null as a dash, not as zero', () => {
    expect(format(null, 'metric')).toBe('–');
  });
});

it('wraps a bearing near 360 degrees to north', () => {
  expect(formatCompassPoint(350)).toBe('north');
});

import fc from 'fast-check';

import { parseCoordinates } from './parse-coordinates';

const EXPECTED = { coordinates: { lat: -31.9575, lng: 151.425 } };

describe('parseCoordinates', () => {
  it.each([
    '-31.9575, 151.425',
    '-31.9575,151.425',
    '  -31.9575   151.425 ',
    '-31.9575\t151.425',
    '−31.9575, 151.425',
    '– 31.9575; +151.425',
    '(-31.9575, 151.425).',
    '-31,9575 151,425',
    '-31,9575, 151,425',
    '31.9575, 151.425',
    '151.425, -31.9575',
    '151.425 31.9575',
    '31.9575S 151.425E',
    '31.9575° s, 151.425° e',
    '-31.9575 S 151.425 E',
    'S31.9575 E151.425',
    'E151.425 S31.9575',
    '31.9575 south 151.425 east',
    'Lat: -31.9575 Long: 151.425',
    'latitude=-31.9575, longitude=151.425',
  ])('reads decimal degrees: %s', (input) => {
    expect(parseCoordinates(input)).toEqual(EXPECTED);
  });

  it.each([
    `31°57'27"S 151°25'30"E`,
    '31° 57′ 27″ S, 151° 25′ 30″ E',
    '31º57’27.0”S 151º25’30.0”E',
    `-31°57'27'' 151°25'30''`,
    '31 57 27 151 25 30',
    '31:57:27S 151:25:30E',
    '31d 57m 27s S 151d 25m 30s E',
    '31 deg 57 min 27 sec S / 151 deg 25 min 30 sec E',
    'S 31° 57.450 E 151° 25.500',
    `31°57.45'S 151°25.5'E`,
  ])('reads minutes and seconds: %s', (input) => {
    expect(parseCoordinates(input)).toEqual(EXPECTED);
  });

  it.each([
    'https://www.google.com/maps/@-31.9575,151.425,15z',
    'https://www.google.com/maps/search/?api=1&query=-31.9575%2C151.425',
    'https://maps.google.com/?q=-31.9575,151.425',
    'https://www.google.com.au/maps/search/-31.9575,+151.425?entry=tts',
    'Camp here: google.com/maps/place/-31.9575,151.425',
    'https://maps.apple.com/?ll=-31.9575,151.425&q=Dropped%20Pin',
    'geo:0,0?q=-31.9575,151.425(Camp)',
  ])('reads a map link: %s', (input) => {
    expect(parseCoordinates(input)).toEqual(EXPECTED);
  });

  it("prefers a link's marked place to its viewport centre", () => {
    const link =
      'https://www.google.com/maps/place/Polblue/@-32.1,151.2,9z/data=!4m6!8m2!3d-31.9575!4d151.425!16s';

    expect(parseCoordinates(link)).toEqual(EXPECTED);
  });

  it.each([
    ['Polblue', 'Enter a latitude and a longitude'],
    ['', 'Enter a latitude and a longitude'],
    ['-31.9575', 'only half'],
    ['https://maps.app.goo.gl/Ab12Cd34', 'short link'],
    ['https://www.google.com/maps/place/Polblue', 'holds no position'],
    ['https://maps.google.com/?q=-31.9575,151.425E', 'holds no position'],
    ['https://www.google.com/maps/dir/Scone/Gloucester/@-32.0,151.4,10z', 'several places'],
    ['56H 351234 6463210', 'grid reference'],
    [`31°75'27"S 151°25'30"E`, 'less than 60'],
    ['-31.95 75, 151.425', 'stray space'],
    ['31.9575 S 151.425 S', 'the other E'],
    ['31.9575 N 151.425 E', 'outside Australia'],
    ['-31.9575, -151.425', 'outside Australia'],
    ['48.858, 2.294', 'outside Australia'],
  ])('names the cause when it rejects %s', (input, expectedCause) => {
    expect(parseCoordinates(input)).toEqual({
      errorMessage: expect.stringContaining(expectedCause),
    });
  });

  it('round-trips any Australian position in decimal degrees', () => {
    const latitudes = fc.integer({ min: -44e6, max: -10e6 }).map((value) => value / 1e6);
    const longitudes = fc.integer({ min: 112e6, max: 154e6 }).map((value) => value / 1e6);

    fc.assert(
      fc.property(latitudes, longitudes, fc.constantFrom(',', ', ', ' '), (lat, lng, separator) => {
        expect(parseCoordinates(`${lat}${separator}${lng}`)).toEqual({ coordinates: { lat, lng } });
      }),
      { seed: 1 },
    );
  });
});

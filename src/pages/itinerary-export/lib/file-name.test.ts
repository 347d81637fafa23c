import { buildFileBaseName } from './file-name';

it.each([
  ['Barrington Tops to the Hunter', 'Barrington Tops to the Hunter'],
  ['Mum’s 3-day trip: NSW/QLD?', 'Mums 3-day trip NSW QLD'],
  ['../.hidden #1 [100%]', 'hidden 1 100'],
  ['Uluṟu 旅行', 'Uluṟu 旅行'],
  ['🚙⛺️', 'Saltbush trip'],
])('names the file of %s', (title, expectedName) => {
  expect(buildFileBaseName(title)).toBe(expectedName);
});

it('leaves room for a suffix within 255 bytes', () => {
  expect(
    Buffer.byteLength(`${buildFileBaseName('𠮷'.repeat(80))} 60 of 60.png`),
  ).toBeLessThanOrEqual(255);
});

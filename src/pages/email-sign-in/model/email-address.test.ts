import { parseEmailAddress } from './email-address';

it.each([' Camper@Saltbush.TEST ', 'mailto:camper@saltbush.test', 'Camper <camper@saltbush.test>'])(
  'normalises %j',
  (input) => {
    expect(parseEmailAddress(input)).toBe('camper@saltbush.test');
  },
);

it('keeps an apostrophe and a plus tag', () => {
  expect(parseEmailAddress("o'camper+trips@saltbush.test")).toBe("o'camper+trips@saltbush.test");
});

it.each(['', 'camper', 'camper@saltbush', 'camper@saltbush,test', 'a camper@saltbush.test'])(
  'refuses %j',
  (input) => {
    expect(parseEmailAddress(input)).toBeNull();
  },
);

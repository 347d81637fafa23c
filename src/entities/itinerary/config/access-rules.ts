import type { MapBounds } from '@/shared/map';

import type { RouteWarning } from '../model/timeline/timeline';

/**
 * Matches the roads and stops inside `bounds` that also satisfy `name` or `surface`. The bounds are
 * our own rough boxes, not legal boundaries.
 */
export type AccessArea = { bounds: MapBounds; excludedName?: RegExp } & (
  { name: RegExp } | { surface: 'track' | 'unsealed' }
);

export type AccessRule = {
  kind: 'closure' | 'permit';
  title: string;
  detail: string;
  /** Inclusive `MM-DD` dates, which may span 1 January. A rule with no period applies all year. */
  period?: { start: string; end: string };
  areas: AccessArea[];
  source: NonNullable<RouteWarning['source']>;
};

const checkedOn = '2027-01-09';

const BARRINGTON_TOPS = { south: -32.12, west: 151.33, north: -31.82, east: 151.58 };
const LAKE_EYRE_BASIN = { south: -29.3, west: 134.5, north: -24.5, east: 141 };
const SIMPSON_DESERT = { south: -26.9, west: 136, north: -24.9, east: 138.6 };
const WESTERN_AUSTRALIA = { south: -35.2, west: 112, north: -13.5, east: 129 };

export const ACCESS_RULES: AccessRule[] = [
  {
    kind: 'closure',
    title: 'Barrington Tops 4WD trails close in winter',
    detail:
      'Closed 1 June to 30 September, with no vehicle access to Little Murray, Junction Pools or Gummi Falls.',
    period: { start: '06-01', end: '09-30' },
    areas: [
      {
        bounds: BARRINGTON_TOPS,
        name: /barrington trail|little murray|junction pools|gummi fall/i,
      },
      { bounds: BARRINGTON_TOPS, surface: 'track', excludedName: /tops (forest )?road/i },
    ],
    source: {
      name: 'NSW National Parks',
      url: 'https://www.nationalparks.nsw.gov.au/camping-and-accommodation/campgrounds/little-murray-campground',
      checkedOn,
    },
  },
  {
    kind: 'closure',
    title: 'Desert parks and tracks close in summer',
    detail:
      'Munga-Thirri–Simpson Desert and the K1 Warburton, Walkers Crossing and Halligan Bay routes are closed 1 December to 15 March. Rain can close them at any time.',
    period: { start: '12-01', end: '03-15' },
    areas: [
      { bounds: SIMPSON_DESERT, surface: 'unsealed' },
      {
        bounds: LAKE_EYRE_BASIN,
        name: /munga.?thirri|simpson desert|(french|qaa|waa|k1) line|rig road|warburton (track|crossing)|walkers crossing|halligan (bay|point)/i,
      },
    ],
    source: {
      name: 'National Parks South Australia',
      url: 'https://www.parks.sa.gov.au/know-before-you-go/desert-parks-bulletin',
      checkedOn,
    },
  },
  {
    kind: 'closure',
    title: 'Victorian tracks may be closed',
    detail:
      'Many park and forest tracks close from the June long weekend to the end of October, some from 1 May or until the end of November.',
    period: { start: '05-01', end: '11-30' },
    areas: [
      { bounds: { south: -39.2, west: 141, north: -36.1, east: 148.2 }, surface: 'track' },
      { bounds: { south: -38, west: 148.2, north: -36.9, east: 149 }, surface: 'track' },
      { bounds: { south: -38, west: 149, north: -37.25, east: 150 }, surface: 'track' },
    ],
    source: {
      name: 'Explore Outdoors Victoria',
      url: 'https://www.exploreoutdoors.vic.gov.au/',
      checkedOn,
    },
  },
  {
    kind: 'closure',
    title: 'Cape York parks may be closed',
    detail: 'Parks and their roads close each wet season, until mid-June or later.',
    period: { start: '12-01', end: '06-30' },
    areas: [
      { bounds: { south: -15.6, west: 141.4, north: -10.6, east: 145 }, surface: 'unsealed' },
    ],
    source: {
      name: 'Creek to Coast (2016)',
      url: 'https://creektocoast.com.au/cape-york-seasonal-closures-2016/',
      checkedOn,
    },
  },
  {
    kind: 'closure',
    title: 'Kakadu’s unsealed roads may be closed',
    detail: 'They close in the wet season, from about November to April. The dates vary each year.',
    period: { start: '11-01', end: '04-30' },
    areas: [
      {
        bounds: { south: -13.9, west: 131.9, north: -12.1, east: 133 },
        surface: 'unsealed',
        excludedName: /highway|jabiru/i,
      },
    ],
    source: {
      name: 'An unofficial guide to Kakadu’s closures',
      url: 'https://pearlsandsofmaldives.com/seasonal-closures-in-kakadu-national-park-explained',
      checkedOn,
    },
  },
  {
    kind: 'closure',
    title: 'Gibb River Road floods in the wet season',
    detail: 'It has no fixed closure dates. Check road conditions before you set out.',
    areas: [{ bounds: WESTERN_AUSTRALIA, name: /gibb river.* road/i }],
    source: {
      name: 'A traveller’s report (2011)',
      url: 'https://stevejw-trip.blogspot.com/2011/12/post-christmas.html',
      checkedOn,
    },
  },
  {
    kind: 'permit',
    title: 'Great Central Road needs two permits',
    detail:
      'Apply 2 to 3 weeks ahead for the WA side, and to the Central Land Council for the NT side. The WA permit allows 3 days.',
    areas: [
      {
        bounds: { south: -28.7, west: 122.5, north: -24.5, east: 130.7 },
        name: /great central road|tjukaruru road/i,
      },
    ],
    source: {
      name: 'Shire of Ngaanyatjarraku',
      url: 'https://www.ngaanyatjarraku.wa.gov.au/tourist-information/plan-your-trip/aboriginal-land-permits.aspx',
      checkedOn,
    },
  },
  {
    kind: 'permit',
    title: 'You need a Desert Parks Pass',
    detail: 'It covers Witjira and the Simpson Desert, where you must also fly a safety flag.',
    areas: [
      { bounds: { south: -26.7, west: 135.3, north: -25.99, east: 138.3 }, surface: 'unsealed' },
      { bounds: LAKE_EYRE_BASIN, name: /witjira|(french|waa|k1) line|rig road/i },
    ],
    source: {
      name: 'The Grey Nomads',
      url: 'https://www.thegreynomads.com.au/simpson-3/',
      checkedOn,
    },
  },
  {
    kind: 'permit',
    title: 'This may enter the APY Lands',
    detail: 'Entry needs a permit, and they are not issued for tourist travel.',
    areas: [{ bounds: { south: -27.9, west: 129, north: -26, east: 133 }, surface: 'unsealed' }],
    source: {
      name: 'South Australia permits and permissions (undated)',
      url: 'https://docslib.org/doc/1750286/south-australia-permits-and-permissions-required-to-access-indigenous-and-other-lands-including-national-parks',
      checkedOn,
    },
  },
  {
    kind: 'permit',
    title: 'This road may need a permit',
    detail:
      'In WA you need permission for Aboriginal land, rail access roads, mining roads and some stations.',
    areas: [
      {
        bounds: WESTERN_AUSTRALIA,
        name: /rail(way)? access|canning stock route|(gunbarrel|anne beadell|connie sue) highway/i,
      },
    ],
    source: {
      name: 'Explore Parks WA',
      url: 'https://exploreparks.dbca.wa.gov.au/travelling-remote-locations',
      checkedOn,
    },
  },
];

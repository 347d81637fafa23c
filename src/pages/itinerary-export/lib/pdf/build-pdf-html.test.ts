import { TextDecoder } from 'node:util';

import { buildMapUrl } from '@/shared/lib';
import { createTileReader, MAP_ATTRIBUTION, renderStaticMap } from '@/shared/map/index.core';
import { launchChromium, printHtml } from '@test/chromium';
import { readPdfPages } from '@test/exported-files';
import {
  buildItinerary,
  buildLongItinerary,
  buildTestStop,
  buildTestTimeline,
} from '@test/itineraries';
import { createMapFiles } from '@test/map-adapters';

import { buildExportModel } from '../../model/build-export-model';
import { buildPdfHtml } from './build-pdf-html';

const DEFAULT_OPTIONS = { units: 'metric', includesNotes: true, includesIntentions: true };
const tileReaders = { overview: createTileReader(createMapFiles().readOverview) };

// The PDF reader decodes UTF-16, which Expo's TextDecoder does not support.
globalThis.TextDecoder = TextDecoder;

let browser;
let browserPage;

beforeAll(async () => {
  browser = await launchChromium();
  browserPage = await browser.newPage();
});

afterAll(() => browser.close());

async function buildHtml(timeline, optionOverrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...optionOverrides };
  const { html } = await buildPdfHtml(buildExportModel(timeline, options), {
    renderMap: (request) => renderStaticMap(tileReaders, request, options.units),
    attribution: MAP_ATTRIBUTION,
  });
  return html;
}

async function printTimeline(timeline, options = {}) {
  const pages = await readPdfPages(
    await printHtml(browserPage, await buildHtml(timeline, options)),
  );
  return {
    pages,
    text: pages.map((page) => page.text).join(' '),
    qrCodes: pages.flatMap((page) => page.qrCodes),
  };
}

/** Returns the lines of text that leave the margins or their block, or overlap a line or a QR code. */
async function findMisplacedLines(timeline) {
  await browserPage.setContent(await buildHtml(timeline));
  // A string, because Babel would add helpers to a function that the browser does not have.
  return browserPage.evaluate(`[...document.querySelectorAll('.page')].flatMap((page) => {
    const boxes = [...page.querySelectorAll('.line:not(:empty), .qr-code')].map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      const { top, bottom } = element.getBoundingClientRect();
      return { element, left: left + 1, right: right - 1, top: top + 1, bottom: bottom - 1 };
    });
    const overlaps = (box, other) => box !== other && box.left < other.right &&
      other.left < box.right && box.top < other.bottom && other.top < box.bottom;
    return boxes.filter((box) => {
      const container = box.element.closest('.block, header, footer, .cover-layout').getBoundingClientRect();
      return box.left < container.left || box.right > container.right ||
        box.bottom > container.bottom || boxes.some((other) => overlaps(box, other));
    }).map((box) => box.element.textContent);
  })`);
}

function buildAnnotatedItinerary() {
  const buildStop = (name) => buildTestStop(name, { note: `Note on ${name}` });
  const itinerary = buildItinerary(
    [['Alpha', 'Bravo', 'Charlie'].map(buildStop), ['Delta', 'Echo'].map(buildStop)],
    {
      startDate: '2027-05-14',
      notes: 'Note on the trip',
    },
  );
  return {
    ...itinerary,
    days: itinerary.days.map((day) => ({ ...day, note: `Note on day ${day.index + 1}` })),
  };
}

const LEGS = {
  Bravo: { distanceKm: 40 },
  Charlie: { distanceKm: 60, unsealedKm: 25 },
  Delta: { distanceKm: 30 },
  Echo: { distanceKm: 31 },
};

describe('an itinerary of five stops with every note filled', () => {
  const timeline = buildTestTimeline(buildAnnotatedItinerary(), LEGS);
  let pdf;

  beforeAll(async () => {
    pdf = await printTimeline(timeline);
  });

  it('acceptance check 6: lists the route totals', () => {
    expect(pdf.text).toContain('Whole trip 161 km 25 km 2 h 41 min');
  });

  it('has every name and note in editor order', () => {
    const listStopTexts = (name) => [
      `${name} (Overnight |Start full .* finish )?-33.00000`,
      `Note on ${name}`,
    ];
    const expectedTexts = [
      'Note on the trip',
      'Note on day 1',
      ...['Alpha', 'Bravo', 'Charlie'].flatMap(listStopTexts),
      'Note on day 2',
      ...['Delta', 'Echo'].flatMap(listStopTexts),
    ];

    expect(pdf.text).toMatch(new RegExp(expectedTexts.join('.*')));
  });

  it('has a QR code for each stop that decodes to its coordinates', () => {
    expect(pdf.qrCodes).toEqual(timeline.stops.map(({ stop }) => buildMapUrl(stop)));
  });

  it('gives each leg its distance, time and surface', () => {
    expect(pdf.text).toContain('60 km · 1 h 25 km unsealed');
  });

  it('names the source and date of the road data', () => {
    expect(pdf.text).toContain('Road data: OpenStreetMap, 1 January 2027');
  });

  it('is A4', () => {
    expect([pdf.pages[0].widthPt, pdf.pages[0].heightPt].map(Math.round)).toEqual([595, 842]);
  });

  it('has no text below 9.5 pt', async () => {
    await browserPage.setContent(await buildHtml(timeline));

    const sizesPt = await browserPage.evaluate(`[...document.body.querySelectorAll('*')]
      .filter((element) => element.textContent.trim() && element.children.length === 0)
      .map((element) => parseFloat(getComputedStyle(element).fontSize) * (element.getScreenCTM?.().a ?? 1) * 0.75)`);

    expect(Math.min(...sizesPt)).toBeGreaterThanOrEqual(9.5);
  });

  it('loads nothing from outside the document', async () => {
    expect(await buildHtml(timeline)).not.toMatch(/ src=|<link|@import|url\((?!data:|#)/);
  });

  it('leaves out the notes on request', async () => {
    expect((await printTimeline(timeline, { includesNotes: false })).text).not.toContain('Note on');
  });

  it('leaves out the intentions page on request', async () => {
    expect((await printTimeline(timeline, { includesIntentions: false })).text).not.toContain(
      'Trip intentions',
    );
  });

  it('prints no kilometres when the units are imperial', async () => {
    const { text } = await printTimeline(timeline, { units: 'imperial' });

    expect(text).toContain('Whole trip 100 mi');
    expect(text).not.toMatch(/\bkm\b/);
  });
});

describe('an itinerary with one of four legs unrouted', () => {
  let pdf;

  beforeAll(async () => {
    pdf = await printTimeline(
      buildTestTimeline(buildAnnotatedItinerary(), { ...LEGS, Echo: null }),
    );
  });

  it('marks that leg approx. with no drive time', () => {
    expect(pdf.text).toMatch(/Note on Delta approx\. \d+ km Surface unknown 5 – Echo/);
  });

  it('marks the total approx. with no drive time', () => {
    expect(pdf.text).toMatch(/approx\. \d+ km Total distance Unknown Drive time/);
  });

  it('leaves the totals of the other day exact', () => {
    expect(pdf.pages[2].text).toContain('Alpha to Charlie 100 km · 1 h 40 min');
  });

  it('does not call the trip within fuel range', () => {
    expect(pdf.text).toContain('Fuel range not checked');
  });
});

describe('one day with 30 stops', () => {
  const timeline = buildTestTimeline(buildLongItinerary(1, 30));
  let pdf;

  beforeAll(async () => {
    pdf = await printTimeline(timeline);
  });

  it('has the day heading on every page of the day', () => {
    const dayPages = pdf.pages.filter((page) => page.qrCodes.length > 0);

    expect(dayPages.length).toBeGreaterThan(1);
    expect(dayPages.filter((page) => !page.text.includes('Stop 1 to Stop 30'))).toEqual([]);
  });

  it('splits no QR code', () => {
    expect(pdf.qrCodes).toEqual(timeline.stops.map(({ stop }) => buildMapUrl(stop)));
  });

  it('numbers every page, so none is blank', () => {
    const pageLabels = pdf.pages.map((page) => /Page \d+ of \d+/.exec(page.text)?.[0]);

    expect(pageLabels).toEqual(
      pdf.pages.map((_, index) => `Page ${index + 1} of ${pdf.pages.length}`),
    );
  });

  it('keeps within the margins', async () => {
    expect(await findMisplacedLines(timeline)).toEqual([]);
  });
});

it('prints the warning of a leg before the stop that ends it', async () => {
  const legs = { Bravo: { distanceKm: 900 } };

  const { pages } = await printTimeline(
    buildTestTimeline(buildItinerary([['Alpha', 'Bravo']]), legs),
  );

  expect(pages[2].text).toMatch(/Alpha .*-33.*No fuel for 900 km.*Bravo -33/);
});

it('prints a rest day on the page of the day before it', async () => {
  const itinerary = buildItinerary([['A', 'B'], [], ['C']]);

  const { pages } = await printTimeline(buildTestTimeline(itinerary));

  expect(pages[2].text).toMatch(/DAY 1.*DAY 2.*Staying at B/);
});

it('prints a rest day above the next day when the previous page is full', async () => {
  const itinerary = buildItinerary([['A'], ['B', 'C', 'D', 'E', 'F'], [], ['G']]);

  await browserPage.setContent(await buildHtml(buildTestTimeline(itinerary)));

  expect(await browserPage.locator('.page').nth(4).innerText()).toMatch(/DAY 3.*DAY 4/s);
});

it('prints the intentions of a week on one page', async () => {
  const html = await buildHtml(buildTestTimeline(buildLongItinerary(7, 1)));

  expect(html).not.toContain('Trip intentions, continued');
});

it('prints the day table of 14 days on one page', async () => {
  await browserPage.setContent(await buildHtml(buildTestTimeline(buildLongItinerary(14, 1))));

  expect(await browserPage.locator('.page').nth(1).innerText()).toContain('Whole trip');
});

describe('user text', () => {
  function buildTimelineWithText(text) {
    const name = [...text.replace(/\s+/g, ' ')].slice(0, 80).join('');
    const stops = ['A', 'B', 'C'].map((id) => buildTestStop(id, { name: id + name, note: text }));
    const itinerary = buildItinerary([stops.slice(0, 2), [], stops.slice(2)], {
      title: name,
      notes: text,
    });
    return buildTestTimeline({
      ...itinerary,
      days: itinerary.days.map((day) => ({ ...day, note: text })),
    });
  }

  it.each([
    `</title><b>"Mum's" &amp; Dad</b><script>x()</script><!--`,
    'Uluṟu – Kata Tjuṯa -> 4x4 café $& ${1}',
  ])('prints %s as text', async (text) => {
    const itinerary = buildItinerary([[buildTestStop('A', { note: text })]], { title: text });

    const { pages } = await printTimeline(buildTestTimeline(itinerary));

    expect(pages[0].text).toContain(text);
    expect(pages[2].text).toContain(text);
  });

  it('prints every line of a note that is longer than a page', async () => {
    const lines = Array.from({ length: 140 }, (_, index) => `Pack item ${index}`);
    const itinerary = buildItinerary([[buildTestStop('A', { note: lines.join('\n') })]]);

    const { text } = await printTimeline(buildTestTimeline(itinerary));

    expect(text.match(/Pack item \d+/g)).toEqual(lines);
  });

  it.each([
    ['prose', 'Air down at the second gate. '],
    ['one unbroken word', 'W'],
    ['positively kerned pairs', 'AA'],
    ['line breaks', 'a\n'],
    ['emoji', '🚙⛺👨‍👩‍👧'],
    ['Chinese', '沙漠旅行'],
    ['Arabic', 'رحلة إلى الصحراء '],
    ['Russian', 'ШИРОКАЯ ДОРОГА '],
    ['Tamil', 'பாலைவனப்பயணம்'],
  ])('fits 2,000 characters of %s', async (_, unit) => {
    const text = unit.repeat(2000 / unit.length);

    expect(await findMisplacedLines(buildTimelineWithText(text))).toEqual([]);
  });
});

it('fits the largest figures', async () => {
  const leg = {
    distanceKm: 4888,
    durationMin: 3888,
    unsealedKm: 1888,
    unrecordedKm: 1888,
    ferryKm: 448,
  };
  const itinerary = buildItinerary(
    [
      ['A', 'B', buildTestStop('C', { timeZone: 'Australia/Eucla' })],
      ['D', 'E'],
    ],
    { startDate: '2027-09-22' },
  );

  expect(
    await findMisplacedLines(buildTestTimeline(itinerary, { B: leg, C: leg, D: leg, E: null })),
  ).toEqual([]);
});

import { applyFilterChange, buildSearchParams, EMPTY_FILTERS, type Filters } from './filters';

const AREA_FILTERS = {
  ...EMPTY_FILTERS,
  bbox: { west: 151, south: -32.5, east: 152, north: -31.5 },
};

it.each<Partial<Filters>>([{ q: 'Uluru' }, { state: ['NT'] }])(
  'clears the searched area on %j',
  (change) => {
    expect(applyFilterChange(AREA_FILTERS, change).bbox).toBeNull();
  },
);

it.each<Partial<Filters>>([{ q: '' }, { category: ['fuel'] }])(
  'keeps the searched area on %j',
  (change) => {
    expect(applyFilterChange(AREA_FILTERS, change).bbox).toBe(AREA_FILTERS.bbox);
  },
);

it('writes bbox as west, south, east, north', () => {
  expect(buildSearchParams(AREA_FILTERS).bbox).toBe('151.0000,-32.5000,152.0000,-31.5000');
});

it('searches the area around coordinates instead of their text', () => {
  expect(buildSearchParams({ ...EMPTY_FILTERS, q: '-31.957, 151.426' })).toMatchObject({
    q: '',
    bbox: '151.3260,-32.0570,151.5260,-31.8570',
  });
});

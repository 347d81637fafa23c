import { attachHeader, paginateItems } from './paginate';

const PAGE_HEIGHT_PT = 100;

function buildItem(content, heightPt) {
  return { content, heightPt };
}

function listPageContents(items) {
  const pages = paginateItems(items, buildItem('continued', 10), PAGE_HEIGHT_PT);
  return pages.map((page) => page.map((item) => item.content));
}

it('adds no page after one that is exactly full', () => {
  expect(listPageContents([buildItem('a', 40), buildItem('b', 60)])).toEqual([['a', 'b']]);
});

it('starts each further page with the continuation heading', () => {
  expect(listPageContents([buildItem('a', 60), buildItem('b', 60)])).toEqual([
    ['a'],
    ['continued', 'b'],
  ]);
});

it('moves a header to the page of its first row', () => {
  const table = attachHeader(buildItem('header', 10), [buildItem('row', 30)]);

  expect(listPageContents([buildItem('a', 70), ...table])).toEqual([
    ['a'],
    ['continued', 'header', 'row'],
  ]);
});

it('repeats a header above rows that continue on another page', () => {
  const table = attachHeader(buildItem('header', 10), [buildItem('a', 50), buildItem('b', 50)]);

  expect(listPageContents(table)).toEqual([
    ['header', 'a'],
    ['continued', 'header', 'b'],
  ]);
});

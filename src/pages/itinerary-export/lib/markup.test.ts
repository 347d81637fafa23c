import { markup } from './markup';

it('escapes interpolated text', () => {
  expect(markup`<p>${`<b a="1">'&`}</p>`.source).toBe('<p>&lt;b a=&quot;1&quot;&gt;&#39;&amp;</p>');
});

it('escapes nested markup only once', () => {
  expect(markup`<p>${[markup`<b>${'&'}</b>`]}</p>`.source).toBe('<p><b>&amp;</b></p>');
});

it('omits null and false but keeps zero', () => {
  expect(markup`${null}${false}${0}`.source).toBe('0');
});

it('removes the characters that XML forbids', () => {
  expect(markup`${'a\u0000\u001B\uD83Db🚙'}`.source).toBe('ab🚙');
});

import {createArticleDocument} from '../../../src/screens/support/articleDocument';
import {createArticleStyles} from '../../../src/screens/support/articleStyles';
import {themes} from '../../../src/theme/theme';
import {sanitizeHtml} from '../../../src/utils/html';

it.each([
  ['<p>Text</p><script>alert(1)</script>', '<p>Text</p>'],
  ['<style>p {display: none}</style><p>Text</p>', '<p>Text</p>'],
  ['<p onclick="alert(1)" style="color: red">Text</p>', '<p>Text</p>'],
  ['<meta http-equiv="refresh" content="0;url=https://example.com">', ''],
  ['<iframe src="https://example.com"></iframe><form><input></form>', ''],
  ['<a href="javascript:alert(1)">Link</a>', '<a>Link</a>'],
  ['<a href="permea://requests/1">Link</a>', '<a>Link</a>'],
  ['<a href="/relative">Link</a>', '<a>Link</a>'],
  [
    '<a href="https://example.com" target="_blank">Link</a>',
    '<a href="https://example.com">Link</a>',
  ],
])('sanitizeHtml turns %j into %j', (html, expectedHtml) => {
  expect(sanitizeHtml(html)).toBe(expectedHtml);
});

describe('createArticleDocument', () => {
  const parts = {title: 'Guide', subtitle: '', bodyHtml: '', css: ''};

  it('escapes the title', () => {
    expect(createArticleDocument({...parts, title: '<b>R&D</b> &copy'})).toContain(
      '<h1>&lt;b&gt;R&amp;D&lt;/b&gt; &amp;copy</h1>',
    );
  });

  it('denies every resource by default', () => {
    expect(createArticleDocument(parts)).toContain(
      `<meta http-equiv="Content-Security-Policy" content="default-src 'none';`,
    );
  });
});

describe('createArticleStyles', () => {
  const options = {theme: themes.light, fontScale: 1, bottomInset: 0};

  it('multiplies the font size by fontScale', () => {
    expect(createArticleStyles({...options, fontScale: 2})).toContain('font: 32px/1.5 Outfit');
  });

  it('uses the text colour of the theme', () => {
    expect(createArticleStyles({...options, theme: themes.dark})).toContain('color: #E8EDF5');
  });
});

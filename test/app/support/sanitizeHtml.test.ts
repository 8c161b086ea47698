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
])('turns %j into %j', (html, expectedHtml) => {
  expect(sanitizeHtml(html)).toBe(expectedHtml);
});

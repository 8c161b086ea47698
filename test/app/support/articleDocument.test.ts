import {createArticleDocument} from '../../../src/screens/support/articleDocument';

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

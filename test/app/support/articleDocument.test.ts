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

it.each([
  ['Water flows slowly', 'en'],
  ['RO से पानी धीरे आता है', 'hi'],
])('gives the article titled "%s" the language %s', (title, expectedLanguage) => {
  expect(createArticleDocument({...parts, title})).toContain(`<html lang="${expectedLanguage}">`);
});

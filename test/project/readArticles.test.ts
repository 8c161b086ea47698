import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readArticles} from '../../scripts/articles/readArticles';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'permea-articles-'));
});

afterEach(() => {
  rmSync(directory, {recursive: true});
});

function writeArticle({
  fileName = 'sample.md',
  frontMatter = 'section: faq\ntitle: Sample',
  body = 'Body',
}) {
  writeFileSync(path.join(directory, fileName), `---\n${frontMatter}\n---\n${body}\n`);
}

it('returns the file name as id, the front matter and the body as HTML', () => {
  writeArticle({
    fileName: 'skid-alarm.md',
    frontMatter: 'section: troubleshooting\nassetType: skid\ntitle: Alarm',
    body: 'Check the **valve**.',
  });

  expect(readArticles(directory)).toEqual([
    {
      id: 'skid-alarm',
      section: 'troubleshooting',
      assetType: 'skid',
      title: 'Alarm',
      body: '<p>Check the <strong>valve</strong>.</p>\n',
    },
  ]);
});

it('omits an absent assetType, because Firestore rejects undefined values', () => {
  writeArticle({frontMatter: 'section: faq\ntitle: Sample'});

  expect(readArticles(directory)[0]).not.toHaveProperty('assetType');
});

it('ignores a file without the .md extension', () => {
  writeArticle({fileName: 'notes.txt'});

  expect(readArticles(directory)).toEqual([]);
});

it.each([
  ['an unknown section', {frontMatter: 'section: news\ntitle: A'}, /sample\.md.*section/s],
  ['a missing title', {frontMatter: 'section: faq'}, /sample\.md.*title/s],
  ['a blank title', {frontMatter: 'section: faq\ntitle: " "'}, /sample\.md.*title/s],
  [
    'an unknown assetType',
    {frontMatter: 'section: faq\ntitle: A\nassetType: boiler'},
    /sample\.md.*assetType/s,
  ],
  [
    'an unknown key',
    {frontMatter: 'section: faq\ntitle: A\nasset_type: skid'},
    /sample\.md.*asset_type/s,
  ],
  ['an empty body', {body: ''}, /sample\.md.*body/s],
  ['an id that is not kebab-case', {fileName: 'My Guide.md'}, /My Guide\.md.*at id/s],
])('names the file and the field for %s', (_description, file, expectedMessage) => {
  writeArticle(file);

  expect(() => readArticles(directory)).toThrow(expectedMessage);
});

it('names the file and the line for malformed YAML', () => {
  writeArticle({frontMatter: 'section: faq\ntitle: Leaks: what to do'});

  expect(() => readArticles(directory)).toThrow(/sample\.md.*line 3/s);
});

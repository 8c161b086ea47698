import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ASSET_TYPES} from '@permea/domain';
import {ARTICLES_DIRECTORY, readArticles} from '../../scripts/articles/readArticles';

const ALLOWED_TAGS = ['h2', 'p', 'ol', 'ul', 'li', 'strong', 'blockquote'];

describe('content/articles', () => {
  const articles = readArticles(ARTICLES_DIRECTORY);
  const guides = articles.filter(article => article.section !== 'faq');

  function countArticles(section, assetType?) {
    return articles.filter(
      article => article.section === section && article.assetType === assetType,
    ).length;
  }

  it('has at least 8 FAQs', () => {
    expect(countArticles('faq')).toBeGreaterThanOrEqual(8);
  });

  it.each(ASSET_TYPES)('has at least 2 troubleshooting guides for %s', assetType => {
    expect(countArticles('troubleshooting', assetType)).toBeGreaterThanOrEqual(2);
  });

  it('has at least 5 troubleshooting guides for ro_system', () => {
    expect(countArticles('troubleshooting', 'ro_system')).toBeGreaterThanOrEqual(5);
  });

  it.each(ASSET_TYPES)('has a care guide for %s', assetType => {
    expect(countArticles('documentation', assetType)).toBeGreaterThanOrEqual(1);
  });

  it('has no duplicate title', () => {
    const titles = articles.map(article => article.title);

    expect(titles).toEqual([...new Set(titles)]);
  });

  it.each(articles)('$id uses only the allowed HTML tags', ({body}) => {
    const tagNames = Array.from(body.matchAll(/<(\w+)/g), match => match[1]);

    expect(tagNames.filter(tagName => !ALLOWED_TAGS.includes(tagName))).toEqual([]);
  });

  describe.each(guides)('guide $id', ({body}) => {
    const sections = body.split('<h2>');

    it('has a safety warning before the first heading', () => {
      expect(sections[0]).toContain('<blockquote>');
    });

    it('has an ordered list under "What to check"', () => {
      expect(sections[1]).toMatch(/^What to check<\/h2>.*<ol>/s);
    });

    it('gives the equipment manual precedence', () => {
      expect(body).toContain('follow the manual');
    });

    it('ends with "When to book"', () => {
      expect(sections.at(-1)).toMatch(/^When to book<\/h2>/);
    });
  });
});

describe('readArticles', () => {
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
});

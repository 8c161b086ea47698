import {ASSET_TYPES} from '@permea/domain';
import {ARTICLES_DIRECTORY, readArticles} from '../../scripts/articles/readArticles';

const ALLOWED_TAGS = ['h2', 'p', 'ol', 'ul', 'li', 'strong', 'blockquote'];

const articles = readArticles(ARTICLES_DIRECTORY);
const guides = articles.filter(article => article.section !== 'faq');

function countArticles(section, assetType?) {
  return articles.filter(article => article.section === section && article.assetType === assetType)
    .length;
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

import {ARTICLES_DIRECTORY, readArticles} from '../../../scripts/articles/readArticles';
import {findBestGuide, hasSearchTerms, searchArticles} from '../../../src/utils/articleSearch';

const articles = readArticles(ARTICLES_DIRECTORY);

function searchIds(searchText: string, searchedArticles = articles) {
  return searchArticles(searchedArticles, searchText).map(article => article.id);
}

describe('searchArticles', () => {
  it('finds the leak guides for "leek"', () => {
    expect(searchIds('leek').sort()).toEqual(['dispenser-leak', 'ro-leak']);
  });

  it.each([
    ['invoce', 'faq-bills-and-invoices'],
    ['resch', 'faq-reschedule-or-cancel'],
    ['how do I cancel?', 'faq-reschedule-or-cancel'],
    [' \u202DGIFT\u00A0card\u202C\n', 'faq-gift-cards'],
    ['pump noise', 'ro-noisy-pump'],
    ['tissue', 'ro-leak'],
  ])('ranks the result for %j as %s first', (searchText, expectedId) => {
    expect(searchIds(searchText)[0]).toBe(expectedId);
  });

  it.each([
    ['purifier', ['encoded']],
    ['café', ['encoded']],
    ['39', []],
    ['amp', []],
    ['blockquote', []],
    ['alert', []],
  ])('indexes decoded text and no markup: %j gives %j', (searchText, expectedIds) => {
    const body = '<blockquote>Purifier&#39;s &amp; caf&#233;</blockquote><script>alert()</script>';

    expect(searchIds(searchText, [{id: 'encoded', title: 'Guide', body}])).toEqual(expectedIds);
  });
});

it.each([
  ['', false],
  [' ?', false],
  ['how do I', false],
  ['how do I book', true],
])('hasSearchTerms(%j) is %s', (searchText, expectedResult) => {
  expect(hasSearchTerms(searchText)).toBe(expectedResult);
});

describe('findBestGuide', () => {
  it.each([
    ['ro_system', 'Low flow since Monday, and it hums too.', 'ro-slow-flow'],
    ['ro_system', 'It is leeking', 'ro-leak'],
    ['ro_system', 'It drips', 'ro-leak'],
    ['ro_system', 'Makes a loud noise', 'ro-noisy-pump'],
    ['water_dispenser', 'It is leaking', 'dispenser-leak'],
    ['water_dispenser', 'Not cooling', 'dispenser-not-cold'],
    ['vessel', 'Sand in the taps', 'vessel-smell-or-grains'],
    ['skid', 'Keeps tripping', 'skid-pressure-alarm'],
    ['level_controller', 'Motor not starting', 'controller-pump-not-starting'],
  ])('for %s and %j returns %s', (assetType, description, expectedId) => {
    expect(findBestGuide(articles, assetType, description)?.id).toBe(expectedId);
  });

  it.each([
    '',
    'The water purifier is not working',
    'It broke last week',
    'Please come after 5 and call first',
    'The tap handle is broken',
    'Can I use a gift card?',
    'पानी नहीं आ रहा',
  ])('returns undefined for %j', description => {
    expect(findBestGuide(articles, 'ro_system', description)).toBeUndefined();
  });
});

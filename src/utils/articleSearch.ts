import type {Article, AssetType} from '@permea/domain';
import MiniSearch from 'minisearch';
import {extractText} from './html';
import {getSearchTerm, getSymptomTerm} from './searchTerms';

// A shorter term is one edit away from too many unrelated words.
const MIN_FUZZY_TERM_LENGTH = 4;
/** A search result needs this fraction of the best result's score. */
const MIN_RELATIVE_SCORE = 0.2;
/** Reached by one title term, or by one first-paragraph term that few articles share. */
const MIN_SUGGESTION_SCORE = 3;

function createIndex(articles: Article[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['title', 'firstParagraph', 'body'],
    storeFields: ['article'],
    processTerm: getSearchTerm,
    searchOptions: {
      boost: {title: 3},
      prefix: true,
      fuzzy: term => term.length >= MIN_FUZZY_TERM_LENGTH && 0.25,
    },
  });
  index.addAll(
    articles.map(article => ({
      id: article.id,
      title: article.title,
      firstParagraph: extractText(article.body.split('</p>')[0] ?? ''),
      body: extractText(article.body),
      article,
    })),
  );
  return index;
}

const indexCache = new WeakMap<Article[], MiniSearch>();

/** Builds the index of `articles` on first use. */
function getIndex(articles: Article[]): MiniSearch {
  const index = indexCache.get(articles) ?? createIndex(articles);
  indexCache.set(articles, index);
  return index;
}

/** An article without an `assetType` applies to every type. */
export function appliesToAssetType(article: Article, assetType: AssetType): boolean {
  return (article.assetType ?? assetType) === assetType;
}

/** False while `searchText` holds only stop words, as at the start of a question. */
export function hasSearchTerms(searchText: string): boolean {
  return MiniSearch.getDefault('tokenize')(searchText).some(getSearchTerm);
}

/** Best match first. */
export function searchArticles(articles: Article[], searchText: string): Article[] {
  const results = getIndex(articles).search(searchText);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results.filter(({score}) => score >= minScore).map(({article}) => article);
}

/** Matches `description` against where a guide names its symptoms: the title and first paragraph. */
export function findBestGuide(
  articles: Article[],
  assetType: AssetType,
  description: string,
): Article | undefined {
  const queries = [
    {queries: [description], fields: ['title']},
    // A fuzzy match here is mostly a coincidence, such as "belt" for "bent".
    {queries: [description], fields: ['firstParagraph'], fuzzy: false},
  ];
  const [bestResult] = getIndex(articles).search(
    {queries},
    {
      prefix: false,
      processTerm: getSymptomTerm,
      filter: ({article}) =>
        article.section === 'troubleshooting' && appliesToAssetType(article, assetType),
    },
  );
  return bestResult && bestResult.score >= MIN_SUGGESTION_SCORE ? bestResult.article : undefined;
}

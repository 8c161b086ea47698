import type {Article} from '@permea/domain';
import {articlesQuery} from '../services/queries/definitions';
import {useCachedQuery, type QueryResult} from './useCachedQuery';

export function useArticles(): QueryResult<Article[]> {
  return useCachedQuery(articlesQuery);
}

export function useArticle(articleId: string): QueryResult<Article | null> {
  const result = useArticles();
  return {
    ...result,
    data: result.data && (result.data.find(article => article.id === articleId) ?? null),
    skippedCount: 0,
  };
}

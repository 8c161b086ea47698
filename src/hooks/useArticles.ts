import type {Article} from '@permea/domain';
import {articlesQuery} from '../services/queries/definitions';
import {useCachedQuery, type QueryResult} from './useCachedQuery';

export function useArticles(): QueryResult<Article[]> {
  return useCachedQuery(articlesQuery);
}

import type {QueryConstraint} from 'firebase/firestore';
import type * as z from 'zod';

export type Identified = {id: string};

type QueryOptions<Item> = {
  collectionPath: string;
  schema: z.ZodType<Item>;
  /** Which storage persists the result. Defaults to `user`. */
  cacheScope?: 'user' | 'device' | 'none';
};

export type CollectionQuery<Item> = QueryOptions<Item> & {
  /** Identifies `constraints` among the queries on `collectionPath`. */
  name: string;
  constraints: QueryConstraint[];
};

export type DocumentQuery<Item> = QueryOptions<Item> & {documentId: string};

export type QueryDefinition<Item> = CollectionQuery<Item> | DocumentQuery<Item>;

/** The result of a query. A `DocumentQuery` has at most one item. */
export type QueryData<Item> = {
  items: Item[];
  /** The number of documents that failed `schema`. */
  skippedCount: number;
  /** When the server sent this result, in epoch milliseconds. */
  savedAt: number;
};

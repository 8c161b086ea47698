import type {Provider} from '@permea/domain';
import {providerQuery} from '../services/queries/definitions';
import {useCachedDocument, type QueryResult} from './useCachedQuery';

export function useProvider(): QueryResult<Provider | null> {
  return useCachedDocument(providerQuery);
}

export function useTimeZone(): string {
  // Screens that show a time mount only after the provider has loaded.
  return useProvider().data?.timeZone ?? 'UTC';
}

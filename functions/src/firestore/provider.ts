import {getCalendarDate, providerSchema, type Provider} from '@permea/domain';
import type {Context} from '../context';
import {findDocument} from './documents';

export async function getProvider(context: Context): Promise<Provider> {
  const provider = await findDocument(context, providerSchema, 'settings/provider');
  if (!provider) {
    throw new Error('settings/provider is missing or malformed');
  }
  return provider;
}

/** Returns the current `YYYY-MM-DD` date in the provider's time zone. */
export async function getProviderToday(context: Context): Promise<string> {
  const {timeZone} = await getProvider(context);
  return getCalendarDate(context.getNowMs(), timeZone);
}

import {normalizePhone} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {useOpenUrl} from './useOpenUrl';
import {useProvider} from './useProvider';

/** Returns the action that dials the provider, or `undefined` when it has no `supportPhone`. */
export function useProviderCall(): {label: string; onPress: () => void} | undefined {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const phone = useProvider().data?.supportPhone;

  if (!phone) {
    return undefined;
  }
  return {label: t('common.call', {phone}), onPress: () => openUrl(`tel:${normalizePhone(phone)}`)};
}

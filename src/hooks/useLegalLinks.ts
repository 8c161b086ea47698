import {useTranslation} from 'react-i18next';
import {useOpenUrl} from './useOpenUrl';
import {useProvider} from './useProvider';

const URL_FIELDS = ['termsUrl', 'privacyPolicyUrl'] as const;

type LegalLink = {field: (typeof URL_FIELDS)[number]; label: string; onPress: () => void};

/** Returns a link for each legal document that the provider has published. */
export function useLegalLinks(): LegalLink[] {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const provider = useProvider().data;
  return URL_FIELDS.flatMap(field => {
    const url = provider?.[field];
    return url ? [{field, label: t(`profile.legal.${field}`), onPress: () => openUrl(url)}] : [];
  });
}

import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

export function DraftRestoredBanner() {
  const {t} = useTranslation();
  return <Banner variant="info" icon="history" message={t('common.draft.restored')} />;
}

import {useTranslation} from 'react-i18next';
import {EmptyView} from './EmptyView';

export function NoMatchingAssetsView() {
  const {t} = useTranslation();
  return (
    <EmptyView
      artwork="search"
      title={t('assets.search.noResultsTitle')}
      message={t('assets.search.noResultsMessage')}
    />
  );
}

import type {Article} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../components/display/SectionHeader';
import {EmptyView} from '../../components/feedback/EmptyView';
import {searchArticles} from '../../utils/articleSearch';
import {ArticleList} from './ArticleList';

type Props = {articles: Article[]; searchText: string};

export function SearchResults({articles, searchText}: Props) {
  const {t} = useTranslation();
  const results = searchArticles(articles, searchText);

  if (results.length === 0) {
    return (
      <EmptyView
        artwork="search"
        title={t('support.search.noResultsTitle')}
        message={t('support.search.noResultsMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('support.search.resultCount', {count: results.length})} />
      <ArticleList articles={results} hasCategories />
    </>
  );
}

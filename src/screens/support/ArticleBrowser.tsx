import {ASSET_TYPES, type Article, type ArticleSection, type AssetType} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {EmptyView} from '../../components/feedback/EmptyView';
import {appliesToAssetType} from '../../utils/articleSearch';
import {ArticleList} from './ArticleList';
import {AssetTypeFilter} from './AssetTypeFilter';
import {SectionPicker} from './SectionPicker';

const ASSET_TYPE_ORDER = [undefined, ...ASSET_TYPES];

export type ArticleFilter = {section: ArticleSection; assetType?: AssetType};

function compareArticles(first: Article, second: Article): number {
  return (
    ASSET_TYPE_ORDER.indexOf(first.assetType) - ASSET_TYPE_ORDER.indexOf(second.assetType) ||
    first.title.localeCompare(second.title)
  );
}

type Props = {
  articles: Article[];
  filter: ArticleFilter;
  onFilterChange: (filter: ArticleFilter) => void;
};

export function ArticleBrowser({articles, filter: {section, assetType}, onFilterChange}: Props) {
  const {t} = useTranslation();
  const matchingArticles = articles
    .filter(article => article.section === section)
    .filter(article => assetType === undefined || appliesToAssetType(article, assetType))
    .sort(compareArticles);

  return (
    <>
      <SectionPicker
        selectedSection={section}
        onSelect={nextSection => onFilterChange({section: nextSection})}
      />
      {section === 'troubleshooting' && (
        <AssetTypeFilter
          selectedType={assetType}
          onSelect={nextType => onFilterChange({section, assetType: nextType})}
        />
      )}
      {matchingArticles.length > 0 ? (
        <ArticleList
          articles={matchingArticles}
          hasCategories={section !== 'faq' && assetType === undefined}
        />
      ) : (
        <EmptyView
          artwork="search"
          title={t('support.empty.title')}
          message={t('support.empty.message')}
        />
      )}
    </>
  );
}

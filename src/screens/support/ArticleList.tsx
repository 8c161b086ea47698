import type {Article} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {AssetTile} from '../../components/display/AssetTile';
import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {SECTION_ICONS} from './SectionPicker';

type Props = {
  articles: Article[];
  /** Adds each article's asset type, or else its section, as a tile and a subtitle. */
  hasCategories: boolean;
};

export function ArticleList({articles, hasCategories}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  function getCategoryLabel({assetType, section}: Article): string {
    return assetType ? t(`common.assetTypes.${assetType}`) : t(`support.sections.${section}`);
  }

  return (
    <ListCard>
      {articles.map(article => (
        <ListRow
          key={article.id}
          leading={hasCategories && <CategoryTile article={article} />}
          title={article.title}
          subtitle={hasCategories ? getCategoryLabel(article) : undefined}
          onPress={() => navigation.navigate('Article', {articleId: article.id})}
        />
      ))}
    </ListCard>
  );
}

function CategoryTile({article: {assetType, section}}: {article: Article}) {
  return assetType ? <AssetTile type={assetType} /> : <IconTile icon={SECTION_ICONS[section]} />;
}

import type {ArticleSection, ServiceType} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {BookServiceButton} from '../../components/controls/BookServiceButton';
import {AssetTile} from '../../components/display/AssetTile';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton, ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useArticle} from '../../hooks/useArticles';
import {useStartBooking} from '../../hooks/useStartBooking';
import type {ScreenProps} from '../../navigation/routes';
import {ArticleContent} from './ArticleContent';

/** The service that a guide's "Book service" preselects. An FAQ has no such button. */
const GUIDE_SERVICE_TYPES: Partial<Record<ArticleSection, ServiceType>> = {
  troubleshooting: 'repair',
  documentation: 'maintenance',
};

const skeleton = (
  <>
    <BlockSkeleton height={56} />
    <ListCardSkeleton rowCount={7} tileSize={0} />
  </>
);

export function ArticleScreen({navigation, route}: ScreenProps<'Article'>) {
  const {articleId, isFromBooking = false} = route.params;
  const {t} = useTranslation();
  const {startBooking} = useStartBooking();
  const articleQuery = useArticle(articleId);
  const {section, assetType} = articleQuery.data ?? {};
  const serviceType = section && GUIDE_SERVICE_TYPES[section];

  return (
    <Screen
      header={
        <ScreenHeader
          title={section ? t(`support.sections.${section}`) : t('common.tabs.Support')}
          trailing={assetType && <AssetTile type={assetType} fill="surfaceRaised" />}
        />
      }
      savedAt={articleQuery.savedAt}
    >
      <QueryView query={articleQuery} skeleton={skeleton}>
        {article => <ArticleContent article={article} />}
      </QueryView>
      {serviceType && (
        <ScreenFooter>
          <BookServiceButton
            onPress={isFromBooking ? navigation.goBack : () => startBooking({serviceType})}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {ListCard} from '../../components/display/Card';
import {SectionHeader} from '../../components/display/SectionHeader';
import {UrgentHelpRow} from '../../components/display/UrgentHelpRow';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton, ListCardSkeleton} from '../../components/feedback/Skeleton';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {TabHeader} from '../../components/layout/TabHeader';
import {useArticles} from '../../hooks/useArticles';
import {useProvider} from '../../hooks/useProvider';
import {hasSearchTerms} from '../../utils/articleSearch';
import {ArticleBrowser, type ArticleFilter} from './ArticleBrowser';
import {ProviderContactCard} from './ProviderContactCard';
import {SearchResults} from './SearchResults';

const skeleton = (
  <>
    <BlockSkeleton height={76} />
    <ListCardSkeleton rowCount={6} tileSize={0} />
  </>
);

export function SupportScreen() {
  const {t} = useTranslation();
  const articlesQuery = useArticles();
  const provider = useProvider().data;
  const scrollViewRef = useRef<ScrollView>(null);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ArticleFilter>({section: 'faq'});

  function handleSearchTextChange(text: string): void {
    setSearchText(text);
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Support')} />}
      toolbar={
        <SearchField
          label={t('support.search.label')}
          value={searchText}
          onChangeText={handleSearchTextChange}
        />
      }
      savedAt={articlesQuery.savedAt}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <ListCard>
          <UrgentHelpRow subtitle={t('support.urgent.subtitle')} />
        </ListCard>
        <QueryView query={articlesQuery} skeleton={skeleton} isInline>
          {articles =>
            hasSearchTerms(searchText) ? (
              <SearchResults articles={articles} searchText={searchText} />
            ) : (
              <ArticleBrowser articles={articles} filter={filter} onFilterChange={setFilter} />
            )
          }
        </QueryView>
        {provider && (
          <>
            <SectionHeader title={t('support.contact.title')} />
            <ProviderContactCard provider={provider} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

import {useNavigationState} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {TextButton} from '../../components/controls/TextButton';
import {QueryView} from '../../components/feedback/QueryView';
import {CardsSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {CardSeparator, ScreenList} from '../../components/layout/ScreenList';
import {SplitRow} from '../../components/layout/SplitRow';
import {TabHeader} from '../../components/layout/TabHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAsset} from '../../hooks/useAssets';
import {useClosedRequests, useOpenRequests} from '../../hooks/useRequests';
import {AssetFilter} from './AssetFilter';
import {NoRequestsView, type RequestListTab} from './NoRequestsView';
import {RequestCard} from './RequestCard';

export function RequestListScreen() {
  const isHomeSelected = useNavigationState(({routes, index}) => routes[index]?.name === 'Home');
  // The key resets the tab and the filter, so that Home's "See all" lists every open request.
  return <FilteredRequestList key={String(isHomeSelected)} />;
}

function FilteredRequestList() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<RequestListTab>('open');
  const [selectedAssetId, setSelectedAssetId] = useState<string>();
  // Also undefined once the asset is deleted, which removes the filter.
  const selectedAsset = useAsset(selectedAssetId).data ?? undefined;

  const openQuery = useOpenRequests();
  const openRequests = openQuery.data?.filter(
    request => !selectedAsset || request.assetId === selectedAsset.id,
  );
  const historyQuery = useClosedRequests(selectedAsset?.id);
  const query = tab === 'open' ? {...openQuery, data: openRequests} : historyQuery;

  const openLabel = openRequests
    ? t('requests.list.openWithCount', {requestCount: openRequests.length})
    : t('requests.list.open');
  const toolbar = (
    <>
      <SegmentedControl
        options={[
          {value: 'open', label: openLabel},
          {value: 'history', label: t('requests.list.history')},
        ]}
        selectedValue={tab}
        onSelect={setTab}
      />
      <SplitRow
        trailing={
          <TextButton
            icon="receipt-text-outline"
            label={t('billing.list.title')}
            onPress={() => navigation.navigate('BillList')}
          />
        }
      >
        <AssetFilter selectedAsset={selectedAsset} onSelect={setSelectedAssetId} />
      </SplitRow>
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Requests')} />}
      toolbar={toolbar}
      savedAt={query.savedAt}
    >
      <QueryView query={query} skeleton={<CardsSkeleton rowCount={4} />}>
        {requests => (
          <ScreenList
            // The key resets the scroll offset.
            key={`${tab}/${selectedAsset?.id}`}
            data={requests}
            pagination={tab === 'history' ? historyQuery.pagination : undefined}
            renderItem={({item}) => <RequestCard request={item} />}
            ItemSeparatorComponent={CardSeparator}
            ListEmptyComponent={
              <NoRequestsView
                tab={tab}
                selectedAsset={selectedAsset}
                onClearFilter={() => setSelectedAssetId(undefined)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

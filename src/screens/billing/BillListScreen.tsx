import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/controls/TextButton';
import {EmptyView} from '../../components/feedback/EmptyView';
import {QueryView} from '../../components/feedback/QueryView';
import {CardsSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {CardSeparator, ScreenList} from '../../components/layout/ScreenList';
import {useBills} from '../../hooks/useBills';
import {BILL_TILE_SIZE, BillCard} from './BillCard';
import {ExportBillsSheet} from './ExportBillsSheet';

export function BillListScreen() {
  const {t} = useTranslation();
  const billsQuery = useBills();
  const [isExportVisible, setIsExportVisible] = useState(false);

  const exportButton = !!billsQuery.data?.length && (
    <TextButton
      icon="tray-arrow-up"
      label={t('billing.export.open')}
      onPress={() => setIsExportVisible(true)}
    />
  );
  const emptyView = (
    <EmptyView
      artwork="receipt"
      title={t('billing.list.emptyTitle')}
      message={t('billing.list.emptyMessage')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('billing.list.title')} trailing={exportButton} />}
      savedAt={billsQuery.savedAt}
    >
      <QueryView
        query={billsQuery}
        skeleton={<CardsSkeleton rowCount={5} tileSize={BILL_TILE_SIZE} />}
      >
        {bills => (
          <ScreenList
            data={bills}
            renderItem={({item}) => <BillCard bill={item} />}
            pagination={billsQuery.pagination}
            ItemSeparatorComponent={CardSeparator}
            ListEmptyComponent={emptyView}
          />
        )}
      </QueryView>
      <ExportBillsSheet
        billsQuery={billsQuery}
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
      />
    </Screen>
  );
}

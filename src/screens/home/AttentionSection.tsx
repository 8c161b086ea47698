import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/display/Card';
import {ListRow} from '../../components/display/ListRow';
import {SectionHeader} from '../../components/display/SectionHeader';
import {useUnpaidBills} from '../../hooks/useBills';
import {useDueAssets} from '../../hooks/useServiceSchedule';
import {useBookingDraft} from '../../store/bookingDraft';
import {BookingDraftRow, DueAssetRow, UnpaidBillRow} from './AttentionRows';

const ROWS_PER_PAGE = 5;

export function AttentionSection() {
  const {t} = useTranslation();
  const bookingDraft = useBookingDraft();
  const unpaidBills = useUnpaidBills().data ?? [];
  const dueAssets = useDueAssets();
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_PAGE);

  const rows = [
    ...(bookingDraft?.serviceType ? [<BookingDraftRow key="draft" draft={bookingDraft} />] : []),
    ...unpaidBills.map(bill => <UnpaidBillRow key={`bill/${bill.id}`} bill={bill} />),
    ...dueAssets.map(dueAsset => <DueAssetRow key={`asset/${dueAsset.asset.id}`} {...dueAsset} />),
  ];
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.attention.title')} />
      <ListCard>
        {rows.slice(0, visibleRowCount)}
        {rows.length > visibleRowCount && (
          <ListRow
            title={t('common.showMore')}
            titleColor="primary"
            hasChevron={false}
            onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_PAGE)}
          />
        )}
      </ListCard>
    </>
  );
}

import {calculateBillTotals, type Bill, type ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {BillStatusChip} from '../../components/display/BillStatusChip';
import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useRequestBills} from '../../hooks/useBills';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {OfflineSection} from './OfflineSection';

type Props = {request: ServiceRequest};

/** Renders nothing until the request has a bill or is completed. */
export function RequestBills({request}: Props) {
  const {t} = useTranslation();
  const billsQuery = useRequestBills(request.id);
  const isOnline = useIsOnline();

  if (request.status !== 'completed' && !billsQuery.data?.length) {
    return null;
  }
  if (!isOnline && billsQuery.data === undefined) {
    return <OfflineSection message={t('requests.bills.connectToLoad')} />;
  }
  return (
    <QueryView query={billsQuery} isInline skeleton={<ListCardSkeleton rowCount={1} />}>
      {bills => (
        <ListCard>
          {bills.map(bill => (
            <BillRow key={bill.id} bill={bill} />
          ))}
          {bills.length === 0 && billsQuery.skippedCount === 0 && (
            <ListRow
              leading={<IconTile icon="receipt-text-clock-outline" variant="neutral" />}
              title={t('requests.bills.notIssuedTitle')}
              subtitle={t('requests.bills.notIssuedMessage')}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}

function BillRow({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormatter();
  const formatAmount = useMoneyFormatter(bill.currency);
  const amount = formatAmount(calculateBillTotals(bill).total);
  return (
    <ListRow
      leading={<IconTile icon="receipt-text-outline" />}
      title={t('requests.bills.title', {amount})}
      titleColor={bill.status === 'void' ? 'textMuted' : 'text'}
      subtitle={t('billing.issuedOn', {date: formatDate(bill.issuedAt, 'shortDate')})}
      trailing={<BillStatusChip status={bill.status} />}
      onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
    />
  );
}

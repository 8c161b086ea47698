import type {Bill, ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {AssetTile} from '../../components/display/AssetTile';
import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useProvider} from '../../hooks/useProvider';
import {useRequest, useRequestAsset} from '../../hooks/useRequests';
import {joinDetails} from '../../utils/text';

type Props = {bill: Bill};

export function BillNotes({bill}: Props) {
  const request = useRequest(bill.requestId).data;
  return (
    <ListCard>
      <PaymentRow bill={bill} />
      {request && <RequestRow request={request} />}
    </ListCard>
  );
}

function PaymentRow({bill}: Props) {
  const {t} = useTranslation();
  const provider = useProvider().data;

  switch (bill.status) {
    case 'issued':
      return (
        <ListRow
          leading={<IconTile icon="bank-outline" variant="active" />}
          title={t('billing.notes.howToPay')}
          subtitle={provider?.paymentInstructions || t('billing.notes.noInstructions')}
        />
      );
    case 'paid':
      return (
        <ListRow
          leading={<IconTile icon="check-decagram-outline" variant="success" />}
          title={t('billing.notes.paidTitle')}
          subtitle={t('billing.notes.paidMessage')}
        />
      );
    case 'void':
      return (
        <ListRow
          leading={<IconTile icon="cancel" variant="neutral" />}
          title={t('billing.notes.voidTitle')}
          subtitle={t('billing.notes.voidMessage')}
        />
      );
  }
}

function RequestRow({request}: {request: ServiceRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormatter();
  const asset = useRequestAsset(request);
  return (
    <ListRow
      leading={<AssetTile type={asset.type} />}
      title={t('common.viewRequest')}
      subtitle={joinDetails(
        t(`common.serviceTypes.${request.serviceType}`),
        formatDate(request.slotStart, 'shortDate'),
      )}
      // `pop` returns to the request if the bill was opened from it.
      onPress={() => navigation.navigate('RequestDetail', {requestId: request.id}, {pop: true})}
    />
  );
}

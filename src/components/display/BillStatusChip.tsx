import type {BillStatus} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Chip, type StatusStyle} from './Chip';

const BILL_STATUS_STYLES: Record<BillStatus, StatusStyle> = {
  issued: {icon: 'clock-outline', variant: 'warning'},
  paid: {icon: 'check-circle-outline', variant: 'success'},
  void: {icon: 'cancel', variant: 'neutral'},
};

type Props = {status: BillStatus};

export function BillStatusChip({status}: Props) {
  const {t} = useTranslation();
  return <Chip {...BILL_STATUS_STYLES[status]} label={t(`billing.statuses.${status}`)} />;
}

import type {GiftCard, GiftCardStatus} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/display/Chip';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {maskGiftCardCode} from '../../utils/giftCardCode';
import {joinDetails} from '../../utils/text';

type Props = {giftCard: GiftCard; status: Exclude<GiftCardStatus, 'active'>};

export function InactiveGiftCardRow({giftCard, status}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const formatAmount = useMoneyFormatter(giftCard.currency);
  const isExpired = status === 'expired';
  return (
    <ListRow
      leading={<IconTile icon="gift-outline" variant="neutral" />}
      title={maskGiftCardCode(giftCard.code)}
      subtitle={joinDetails(
        t('giftCards.balanceOfInitialValue', {
          balance: formatAmount(giftCard.balance),
          initialValue: formatAmount(giftCard.initialValue),
        }),
        isExpired ? formatDate(giftCard.expiresAt, 'shortDate') : undefined,
      )}
      trailing={
        <Chip
          icon={isExpired ? 'clock-alert-outline' : 'check-circle-outline'}
          variant="neutral"
          label={t(`giftCards.statuses.${status}`)}
        />
      }
    />
  );
}

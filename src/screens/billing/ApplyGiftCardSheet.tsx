import {
  calculateBillTotals,
  calculateRedemptionAmount,
  isBillPayable,
  sumAmounts,
  type Bill,
  type GiftCard,
} from '@permea/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {AppText} from '../../components/display/AppText';
import {ActionHint} from '../../components/feedback/ActionHint';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {CardsSkeleton} from '../../components/feedback/Skeleton';
import {GiftCardCodeForm} from '../../components/forms/GiftCardCodeForm';
import {Sheet} from '../../components/overlays/Sheet';
import {useGiftCards} from '../../hooks/useGiftCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {spacing} from '../../theme/metrics';
import {AmountRow} from './AmountRow';
import {GiftCardOption} from './GiftCardOption';
import {useGiftCardRedemption} from './useGiftCardRedemption';

type Props = {
  bill: Bill;
  isVisible: boolean;
  onClose: () => void;
  onApplied: (appliedAmount: number) => void;
};

export function ApplyGiftCardSheet({bill, isVisible, onClose, onApplied}: Props) {
  const {t} = useTranslation();
  const giftCardsQuery = useGiftCards();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('billing.applyGiftCard')}>
      <QueryView query={giftCardsQuery} isInline skeleton={<CardsSkeleton rowCount={2} />}>
        {giftCards => <GiftCardPicker bill={bill} giftCards={giftCards} onApplied={onApplied} />}
      </QueryView>
    </Sheet>
  );
}

type GiftCardPickerProps = Pick<Props, 'bill' | 'onApplied'> & {giftCards: GiftCard[]};

function GiftCardPicker({onApplied, ...liveData}: GiftCardPickerProps) {
  const {t} = useTranslation();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const {bill, usableCards, unusableCards, selectedCard, isPending, selectCard, applyCard} =
    useGiftCardRedemption(liveData, onApplied);
  const formatAmount = useMoneyFormatter(bill.currency);
  const giftCards = [...usableCards, ...unusableCards];

  function selectClaimedCard(giftCardId: string): void {
    selectCard(giftCardId);
    setIsEnteringCode(false);
  }

  if (!isBillPayable(bill)) {
    return (
      <Banner variant="info" icon="information-outline" message={t('errors.bill_not_payable')} />
    );
  }
  if (isEnteringCode) {
    return (
      <>
        <GiftCardCodeForm autoFocus onClaimed={selectClaimedCard} />
        <Button
          variant="secondary"
          label={t('billing.apply.chooseCard')}
          onPress={() => setIsEnteringCode(false)}
        />
      </>
    );
  }
  return (
    <>
      <AppText color="textMuted" style={styles.amountDue}>
        {t('billing.apply.amountDue', {amount: formatAmount(calculateBillTotals(bill).total)})}
      </AppText>
      {giftCards.length > 0 && (
        <View role="radiogroup" aria-label={t('giftCards.yourCards')} style={styles.options}>
          {giftCards.map(giftCard => (
            <GiftCardOption
              key={giftCard.id}
              giftCard={giftCard}
              bill={bill}
              isSelected={giftCard.id === selectedCard?.id}
              onSelect={() => selectCard(giftCard.id)}
            />
          ))}
        </View>
      )}
      {selectedCard && (
        <RedemptionSummary
          bill={bill}
          giftCard={selectedCard}
          isPending={isPending}
          onApply={() => applyCard(selectedCard.id)}
        />
      )}
      {usableCards.length === 0 ? (
        <GiftCardCodeForm onClaimed={selectClaimedCard} />
      ) : (
        <Button
          variant="secondary"
          icon="plus"
          label={t('billing.apply.enterCode')}
          isDisabled={isPending}
          onPress={() => setIsEnteringCode(true)}
        />
      )}
    </>
  );
}

type RedemptionSummaryProps = {
  bill: Bill;
  giftCard: GiftCard;
  isPending: boolean;
  onApply: () => void;
};

function RedemptionSummary({bill, giftCard, isPending, onApply}: RedemptionSummaryProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const formatAmount = useMoneyFormatter(bill.currency);
  const redemptionAmount = calculateRedemptionAmount(giftCard, bill);
  const remainingAmount = sumAmounts([calculateBillTotals(bill).total, -redemptionAmount]);
  return (
    <>
      <View style={styles.remainingAmount}>
        <AmountRow
          variant="item"
          label={t('billing.apply.remainingAmount')}
          amount={formatAmount(remainingAmount)}
        />
      </View>
      <Button
        label={t('billing.apply.confirm', {amount: formatAmount(redemptionAmount)})}
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={onApply}
      />
      {!isOnline && <ActionHint message={t('billing.apply.offline')} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns with the position of a Sheet's `message`.
  amountDue: {marginTop: -spacing.md, marginBottom: spacing.xs},
  options: {gap: spacing.sm},
  remainingAmount: {padding: spacing.xs},
});

import {
  calculateBillTotals,
  calculateLineAmount,
  formatTaxRate,
  formatUnitPrice,
  type Bill,
} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/display/Card';
import {Divider} from '../../components/display/Divider';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {useLanguage} from '../../store/settingsStore';
import {spacing} from '../../theme/metrics';
import {AmountRow} from './AmountRow';

type Props = {bill: Bill};

export function BillBreakdown({bill}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const formatAmount = useMoneyFormatter(bill.currency);
  const {subtotal, tax, total} = calculateBillTotals(bill);

  return (
    <Card>
      {bill.items.length > 0 && (
        <>
          <View style={styles.section}>
            {bill.items.map((item, index) => (
              <AmountRow
                key={index}
                variant="item"
                label={item.description}
                caption={`${item.qty} × ${formatUnitPrice(item.unitPrice, bill.currency, language)}`}
                amount={formatAmount(calculateLineAmount(item))}
              />
            ))}
          </View>
          <Divider />
        </>
      )}
      <View style={styles.section}>
        <AmountRow
          label={t('billing.breakdown.serviceCharge')}
          amount={formatAmount(bill.serviceCharge)}
        />
        <AmountRow
          label={t('billing.breakdown.distanceFee', {distanceKm: bill.distanceKm})}
          amount={formatAmount(bill.distanceFee)}
        />
        {bill.discounts.map(({label, amount}, index) => (
          <AmountRow key={index} variant="credit" label={label} amount={formatAmount(-amount)} />
        ))}
      </View>
      <Divider />
      <View style={styles.section}>
        <AmountRow label={t('billing.breakdown.subtotal')} amount={formatAmount(subtotal)} />
        <AmountRow
          label={t('billing.breakdown.tax', {taxRate: formatTaxRate(bill.taxRate)})}
          amount={formatAmount(tax)}
        />
        {bill.giftCardApplied !== 0 && (
          <AmountRow
            variant="credit"
            label={t('billing.breakdown.giftCardApplied')}
            amount={formatAmount(-bill.giftCardApplied)}
          />
        )}
      </View>
      <Divider />
      <AmountRow
        variant="total"
        label={t('billing.breakdown.total')}
        amount={formatAmount(total)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});

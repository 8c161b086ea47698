import {calculateBillTotals, type Bill} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {useBillSubject} from '../../hooks/useBills';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {spacing} from '../../theme/metrics';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {joinDetails} from '../../utils/text';

type Props = {bill: Bill};

export function BillHeading({bill}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const formatAmount = useMoneyFormatter(bill.currency);
  const {nickname, reference} = useBillSubject(bill);
  const isVoid = bill.status === 'void';
  const isPaidWithGiftCard = bill.status === 'paid' && bill.giftCardApplied > 0;

  return (
    <View accessible style={styles.heading}>
      <AppText color="textMuted" align="center">
        {isPaidWithGiftCard
          ? t('billing.totalAfterGiftCards')
          : t(`billing.totalLabels.${bill.status}`)}
      </AppText>
      <AppText
        variant="display"
        color={isVoid ? 'textMuted' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isVoid && styles.voidAmount}
      >
        {formatAmount(calculateBillTotals(bill).total)}
      </AppText>
      {nickname !== undefined && (
        <AppText variant="label" color="textMuted" align="center">
          {nickname}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" align="center">
        {joinDetails(
          reference,
          t('billing.issuedOn', {date: formatDate(bill.issuedAt, 'shortDate')}),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingBottom: spacing.sm},
  voidAmount: {textDecorationLine: 'line-through'},
});

import {
  calculateRedemptionAmount,
  getGiftCardErrorCode,
  type Bill,
  type GiftCard,
} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RadioCard} from '../../components/controls/RadioCard';
import {RadioIndicator} from '../../components/controls/RadioGroup';
import {AppText} from '../../components/display/AppText';
import {IconTile} from '../../components/display/IconTile';
import {useToday} from '../../hooks/useClock';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {maskGiftCardCode} from '../../utils/giftCardCode';
import {joinDetails} from '../../utils/text';

type Props = {giftCard: GiftCard; bill: Bill; isSelected: boolean; onSelect: () => void};

export function GiftCardOption({giftCard, bill, isSelected, onSelect}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const formatAmount = useMoneyFormatter(giftCard.currency);
  const errorCode = getGiftCardErrorCode(giftCard, bill, useToday());
  const isUsable = errorCode === undefined;
  const description = isUsable
    ? joinDetails(
        t('billing.apply.coverage', {
          amount: formatAmount(calculateRedemptionAmount(giftCard, bill)),
        }),
        t('billing.apply.balance', {amount: formatAmount(giftCard.balance)}),
      )
    : t(`billing.apply.reasons.${errorCode}`, {
        cardCurrency: giftCard.currency,
        billCurrency: bill.currency,
      });

  return (
    <RadioCard
      isSelected={isSelected}
      isDisabled={!isUsable}
      onPress={onSelect}
      style={[styles.option, isUsable && !isSelected && {borderColor: colors.border}]}
    >
      <IconTile
        icon="gift-outline"
        variant={isUsable ? 'active' : 'neutral'}
        fill={isUsable && !isSelected ? 'activeContainer' : 'surface'}
      />
      <View style={styles.text}>
        <AppText variant="strong" color={isUsable ? 'text' : 'neutral'}>
          {maskGiftCardCode(giftCard.code)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
      {isUsable && <RadioIndicator isSelected={isSelected} />}
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  option: {flexDirection: 'row', gap: spacing.md, paddingRight: spacing.md},
  text: {flex: 1},
});

import type {GiftCard} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {GradientCard} from '../../components/display/GradientCard';
import {Icon} from '../../components/display/Icon';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {spacing} from '../../theme/metrics';
import {maskGiftCardCode} from '../../utils/giftCardCode';

type Props = {giftCard: GiftCard};

export function ActiveGiftCard({giftCard}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const formatAmount = useMoneyFormatter(giftCard.currency);
  return (
    <View accessible>
      <GradientCard gradient="giftCard">
        <View style={styles.brand}>
          <Icon name="water" color="onGradient" />
          <AppText variant="heading" color="onGradient" style={styles.brandName}>
            {t('common.appName')}
          </AppText>
          <Icon name="gift-outline" size={24} color="onGradient" />
        </View>
        <View style={styles.balance}>
          <AppText variant="caption" color="onGradientMuted">
            {t('giftCards.balance')}
          </AppText>
          <View style={styles.row}>
            <AppText variant="display" color="onGradient">
              {formatAmount(giftCard.balance)}
            </AppText>
            <AppText color="onGradientMuted">
              {t('giftCards.ofInitialValue', {initialValue: formatAmount(giftCard.initialValue)})}
            </AppText>
          </View>
        </View>
        <View style={[styles.row, styles.footer]}>
          <AppText variant="label" weight={400} color="onGradient" style={styles.code}>
            {maskGiftCardCode(giftCard.code)}
          </AppText>
          <AppText variant="label" weight={400} color="onGradient">
            {t('giftCards.validUntil', {date: formatDate(giftCard.expiresAt, 'shortDate')})}
          </AppText>
        </View>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  brandName: {flex: 1},
  balance: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm},
  footer: {justifyContent: 'space-between'},
  code: {letterSpacing: 1},
});

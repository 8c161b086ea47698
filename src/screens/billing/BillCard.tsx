import {calculateBillTotals, type Bill} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {AssetTile} from '../../components/display/AssetTile';
import {BillStatusChip} from '../../components/display/BillStatusChip';
import {Card} from '../../components/display/Card';
import {SplitRow} from '../../components/layout/SplitRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBillSubject} from '../../hooks/useBills';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import {joinDetails} from '../../utils/text';

export const BILL_TILE_SIZE = 48;

type Props = {bill: Bill};

export function BillCard({bill}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormatter();
  const formatAmount = useMoneyFormatter(bill.currency);
  const {nickname, reference, assetType} = useBillSubject(bill);
  const isVoid = bill.status === 'void';

  const total = (
    <AppText
      variant="heading"
      color={isVoid ? 'textMuted' : 'text'}
      style={isVoid && styles.voidAmount}
    >
      {formatAmount(calculateBillTotals(bill).total)}
    </AppText>
  );

  return (
    <Touchable onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}>
      <Card style={styles.card}>
        <AssetTile type={assetType} size={BILL_TILE_SIZE} />
        <View style={styles.details}>
          <SplitRow trailing={total} minContentWidth={88}>
            <AppText variant="strong" numberOfLines={2}>
              {nickname ?? t('billing.title')}
            </AppText>
          </SplitRow>
          <SplitRow trailing={<BillStatusChip status={bill.status} />} minContentWidth={150}>
            <AppText variant="caption" color="textMuted">
              {joinDetails(reference, formatDate(bill.issuedAt, 'shortDate'))}
            </AppText>
          </SplitRow>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  details: {flex: 1, gap: 2},
  voidAmount: {textDecorationLine: 'line-through'},
});

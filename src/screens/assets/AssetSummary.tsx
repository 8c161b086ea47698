import {formatPostalAddress} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AssetArt} from '../../components/artwork/AssetArt';
import {AppText} from '../../components/display/AppText';
import {Card, ListCard} from '../../components/display/Card';
import {IconLabel} from '../../components/display/IconLabel';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {LocalAsset} from '../../store/localAssets';
import {spacing} from '../../theme/metrics';
import {joinDetails} from '../../utils/text';

// Window widths at a fontScale of 1.
const MIN_ROW_LAYOUT_WIDTH = 300;
const MIN_LARGE_ART_WIDTH = 360;

type Props = {asset: LocalAsset};

export function AssetHeading({asset}: Props) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return (
    <View style={[styles.heading, scaledWidth < MIN_ROW_LAYOUT_WIDTH && styles.stackedHeading]}>
      <Card style={styles.artCard}>
        <AssetArt type={asset.type} size={scaledWidth < MIN_LARGE_ART_WIDTH ? 56 : 92} />
      </Card>
      <View style={styles.headingText}>
        <AppText role="heading" variant="title">
          {asset.nickname}
        </AppText>
        <AppText color="textMuted">
          {joinDetails(t(`common.assetTypes.${asset.type}`), asset.model)}
        </AppText>
        {!!asset.locationNote && (
          <IconLabel icon="map-marker-outline" variant="caption" text={asset.locationNote} />
        )}
      </View>
    </View>
  );
}

export function AssetProperties({asset}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const properties = [
    {label: t('assets.fields.brand'), value: asset.brand},
    {label: t('assets.fields.serialNumber'), value: asset.serialNumber},
    {
      label: t('assets.fields.installed'),
      value: asset.installDate && formatDate(asset.installDate, 'longDate'),
    },
    {label: t('assets.fields.address'), value: asset.address && formatPostalAddress(asset.address)},
    {
      label: t('assets.fields.lastService'),
      value:
        asset.lastServiceAt === undefined
          ? t('assets.notServiced')
          : formatDate(asset.lastServiceAt, 'longDate'),
    },
  ];
  return (
    <ListCard>
      {properties
        .filter(({value}) => value)
        .map(({label, value}) => (
          <View key={label} accessible style={styles.property}>
            <AppText color="textMuted" style={styles.propertyLabel}>
              {label}
            </AppText>
            <AppText align="right" style={styles.propertyValue}>
              {value}
            </AppText>
          </View>
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  stackedHeading: {flexDirection: 'column', alignItems: 'stretch'},
  artCard: {alignSelf: 'flex-start', padding: spacing.sm},
  headingText: {flexShrink: 1, gap: spacing.xs},
  property: {flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md},
  propertyLabel: {maxWidth: '50%'},
  propertyValue: {flex: 1},
});

import {ASSET_TYPES, type AssetType} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {FilterPill} from '../../components/controls/FilterPill';
import {spacing} from '../../theme/metrics';

type Props = {
  /** Undefined selects all types. */
  selectedType: AssetType | undefined;
  onSelect: (type: AssetType | undefined) => void;
};

export function AssetTypeFilter({selectedType, onSelect}: Props) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={t('support.filter.label')} style={styles.row}>
        {[undefined, ...ASSET_TYPES].map(type => (
          <FilterPill
            key={type ?? 'all'}
            label={type ? t(`common.assetTypes.${type}`) : t('support.filter.all')}
            isSelected={type === selectedType}
            onPress={() => onSelect(type)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the pills scroll to the edges of the screen.
  scrollView: {flexGrow: 0, marginHorizontal: -spacing.lg},
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
});

import {ARTICLE_SECTIONS, type ArticleSection} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RadioCard} from '../../components/controls/RadioCard';
import {AppText} from '../../components/display/AppText';
import {Icon, type IconName} from '../../components/display/Icon';
import {spacing} from '../../theme/metrics';

// In a narrower window the longest label exceeds a third of the row, so each card fits its label.
const MIN_EQUAL_COLUMNS_WIDTH = 375;

export const SECTION_ICONS: Record<ArticleSection, IconName> = {
  faq: 'frequently-asked-questions',
  troubleshooting: 'tools',
  documentation: 'book-open-page-variant-outline',
};

type Props = {selectedSection: ArticleSection; onSelect: (section: ArticleSection) => void};

export function SectionPicker({selectedSection, onSelect}: Props) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const hasEqualColumns = width >= MIN_EQUAL_COLUMNS_WIDTH * fontScale;

  return (
    <View role="radiogroup" aria-label={t('support.sectionsLabel')} style={styles.row}>
      {ARTICLE_SECTIONS.map(section => (
        <RadioCard
          key={section}
          isSelected={section === selectedSection}
          onPress={() => onSelect(section)}
          style={[styles.card, hasEqualColumns && styles.equalColumn]}
        >
          <Icon name={SECTION_ICONS[section]} size={26} color="primary" />
          <AppText variant="caption" weight={500} align="center">
            {t(`support.sections.${section}`)}
          </AppText>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  card: {flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.xs},
  equalColumn: {flexBasis: 0},
});

import type {AssetType} from '@permea/domain';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {Icon} from '../../components/display/Icon';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useArticles} from '../../hooks/useArticles';
import {sizes, spacing} from '../../theme/metrics';
import {findBestGuide} from '../../utils/articleSearch';

type Props = {assetType: AssetType; description: string};

/** Renders nothing when no guide matches `description` well. */
export function GuideSuggestion({assetType, description}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const articles = useArticles().data;
  const deferredDescription = useDeferredValue(description);
  const guide = useMemo(
    () => articles && findBestGuide(articles, assetType, deferredDescription),
    [articles, assetType, deferredDescription],
  );

  if (guide === undefined) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', {articleId: guide.id, isFromBooking: true})}
      style={styles.row}
    >
      <Icon name="lightbulb-on-outline" size={20} color="primary" />
      <AppText weight={500} color="primary" style={styles.label}>
        {t('support.suggestion', {title: guide.title})}
      </AppText>
      <Icon name="chevron-right" size={20} color="inputBorder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  label: {flex: 1},
});

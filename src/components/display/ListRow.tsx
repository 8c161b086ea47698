import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {Touchable} from '../controls/Touchable';
import {SplitRow} from '../layout/SplitRow';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  maxSubtitleLineCount?: number;
  leading?: ReactNode;
  /** Moves under the text when the row is too narrow for both. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  maxSubtitleLineCount,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
}: Props) {
  const content = (
    <>
      {leading}
      <SplitRow trailing={trailing} style={styles.content}>
        <AppText variant="strong" weight={subtitle ? 500 : 400} color={titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </SplitRow>
      {hasChevron && <Icon name="chevron-right" size={20} color="inputBorder" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  content: {flex: 1},
});

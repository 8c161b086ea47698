import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {Illustration, type IllustrationName} from '../artwork/Illustration';
import {AppText} from '../display/AppText';
import {Card} from '../display/Card';

type Props = {
  /** A named illustration, or other artwork. */
  artwork: IllustrationName | ReactElement;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
};

export function EmptyView({artwork, title, message, children}: Props) {
  const {colors} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  // Smaller artwork keeps the buttons in view on a short screen.
  const isCompact = height / fontScale < 660;
  return (
    <Card>
      <View
        style={[
          styles.artwork,
          isCompact && styles.compactArtwork,
          {backgroundColor: colors.primaryContainer},
        ]}
      >
        {typeof artwork === 'string' ? (
          <Illustration name={artwork} size={isCompact ? 64 : 112} />
        ) : (
          artwork
        )}
      </View>
      <View style={[styles.text, isCompact && styles.compactText]}>
        <AppText
          role="heading"
          variant="subtitle"
          align="center"
          style={fontScale <= 1 && styles.narrowTitle}
        >
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: {alignItems: 'center', paddingVertical: 20, borderRadius: radius.button},
  compactArtwork: {paddingVertical: spacing.sm},
  narrowTitle: {alignSelf: 'center', maxWidth: 240},
  text: {gap: 6, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg},
  compactText: {paddingHorizontal: 0},
});

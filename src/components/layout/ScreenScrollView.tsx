import type {ComponentPropsWithRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {useContentPadding} from './contentInsets';

type Props = Pick<ComponentPropsWithRef<typeof ScrollView>, 'children' | 'ref'>;

export function ScreenScrollView(props: Props) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
});

import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {SplitRow} from '../../components/layout/SplitRow';

type RowVariant = 'item' | 'charge' | 'credit' | 'total';
type TextProps = ComponentProps<typeof AppText>;

const TEXT_PROPS: Record<RowVariant, {label: TextProps; amount: TextProps}> = {
  item: {label: {variant: 'strong'}, amount: {variant: 'strong'}},
  charge: {label: {color: 'textMuted'}, amount: {color: 'text'}},
  credit: {label: {color: 'textMuted'}, amount: {color: 'success'}},
  total: {label: {variant: 'heading'}, amount: {variant: 'heading'}},
};

type Props = {label: string; caption?: string; amount: string; variant?: RowVariant};

export function AmountRow({label, caption, amount, variant = 'charge'}: Props) {
  const textProps = TEXT_PROPS[variant];
  return (
    // A screen reader reads the label and its amount together.
    <View accessible role="group" aria-label={[label, caption, amount].filter(Boolean).join(', ')}>
      <SplitRow trailing={<AppText {...textProps.amount}>{amount}</AppText>} style={styles.row}>
        <AppText {...textProps.label}>{label}</AppText>
        {!!caption && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', justifyContent: 'flex-end'},
});

import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {SplitRow} from '../layout/SplitRow';
import {AppText} from './AppText';

type Props = {title: string; trailing?: ReactNode};

export function SectionHeader({title, trailing}: Props) {
  return (
    <SplitRow trailing={trailing} style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.xs, paddingTop: spacing.sm},
});

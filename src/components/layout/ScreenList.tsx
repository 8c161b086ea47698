import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import type {Pagination} from '../../hooks/usePagedQuery';
import {spacing} from '../../theme/metrics';
import {PaginationFooter} from '../feedback/PaginationFooter';
import {useContentPadding} from './contentInsets';

type Props<Item> = FlashListProps<Item> & {pagination?: Pagination};

/** A virtualized list that fills the screen and loads the next page near its end. */
export function ScreenList<Item extends {id: string}>({pagination, ...listProps}: Props<Item>) {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      keyExtractor={item => item.id}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      // The default would keep a row that is added at the top out of view.
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={pagination?.status === 'has_more' ? pagination.loadNextPage : undefined}
      ListFooterComponent={pagination && <PaginationFooter pagination={pagination} />}
      {...listProps}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: {height: spacing.md},
});

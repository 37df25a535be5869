import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';

const HALF_GAP = spacing.md / 2;

interface CardListProps<Item> extends Pick<FlatListProps<Item>, 'data' | 'windowSize'> {
  readonly initialCardCount?: number;
  readonly header?: ReactElement;
  readonly renderCard: (item: Item) => ReactElement;
}

/** A virtualised list of cards that goes to two columns in a wide window. */
export function CardList<Item extends { readonly id: string }>({
  initialCardCount = 10,
  header,
  renderCard,
  ...listProps
}: CardListProps<Item>) {
  const columnCount = useWindowDimensions().width > sizes.maxListWidth ? 2 : 1;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      numColumns={columnCount}
      initialNumToRender={Math.ceil(initialCardCount / columnCount)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={cellStyle}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - HALF_GAP, paddingBottom: spacing.lg },
  cell: { padding: HALF_GAP },
});

import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { List } from '@/components/shared/ui/List';
import { useWide } from '@/hooks/useWide';
import { space } from '@/theme';

export interface ListFrame {
  padding: Pick<ViewStyle, 'paddingBottom' | 'paddingHorizontal'>;
}

type Props<Item> = ListFrame &
  Omit<FlashListProps<Item>, 'renderItem'> & {
    renderRow: (item: Item) => ReactNode;
    /** A heading spans the columns. */
    isHeading?: (item: Item) => boolean;
    oneColumn?: boolean;
  };

const GUTTER = space.sm / 2;

/** One column on a phone and two on a tablet. */
export function PlanList<Item extends { id: string }>({
  padding,
  renderRow,
  isHeading,
  oneColumn,
  ...list
}: Props<Item>) {
  const columns = useWide() && !oneColumn ? 2 : 1;
  return (
    <List
      {...list}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (isHeading?.(item) ? 'heading' : 'row')}
      overrideItemLayout={(layout, item) => void (layout.span = isHeading?.(item) ? columns : 1)}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponentStyle={styles.cell}
      contentContainerStyle={{ ...padding, paddingHorizontal: Number(padding.paddingHorizontal) - GUTTER }}
    />
  );
}

const styles = StyleSheet.create({ cell: { padding: GUTTER } });

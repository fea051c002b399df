import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useWide } from '@/hooks/useWide';
import { space } from '@/theme';

type Props = {
  columns?: number;
  wideColumns?: number;
  /** The columns halve until a page-wide grid gives each cell this much, more with large type. */
  minCellWidth?: number;
  children: ReactNode;
};

/** Equal cells. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({
  columns = 1,
  wideColumns = Math.max(2, columns),
  minCellWidth = 76,
  children,
}: Props) {
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * space.md + space.sm;
  let count = useWide() ? wideColumns : columns;
  while (count > 1 && room / count - space.sm < minCellWidth * fontScale) count = Math.ceil(count / 2);
  // Rounded down, so that a row's cells never add up to more than the row.
  const cell = { width: `${Math.floor(10000 / count) / 100}%` } as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, cell]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm / 2 },
  cell: { padding: space.sm / 2 },
});

import { FlashList, useFlashListContext, type FlashListProps } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { Platform, View } from 'react-native';

/** How far past its window a list draws. A browser's default would double the rows that a screen opens with. */
const DRAW_DISTANCE = Platform.select({ web: 100 });

/** Holding the top row in place would push a new one out of sight, and follow one that is being moved. */
const FREE_POSITION = { disabled: true };

/** A row's size can be reported after the list has shrunk past it, on which FlashList throws. */
function Cell({ index, onLayout, ...view }: ComponentProps<typeof View> & { index: number }) {
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
}

export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      // Rows would keep the height of the neighbour that they had before a tablet was turned.
      key={props.numColumns}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FREE_POSITION}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}

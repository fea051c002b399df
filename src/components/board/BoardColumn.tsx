import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChildTile } from '@/components/picker/ChildTile';
import { DayCards } from '@/components/today/DayCards';
import { AccentProvider } from '@/hooks/useTheme';
import { maxWidth, space } from '@/theme';
import type { Child } from '@domain/model/family';

export const BoardColumn = memo(function BoardColumn({ child }: { child: Child }) {
  return (
    <View role="group" aria-label={child.name} style={styles.column}>
      <View style={styles.head}>
        <ChildTile child={child} shape="flat" />
      </View>
      <ScrollView contentContainerStyle={styles.cards}>
        <AccentProvider color={child.color}>
          <DayCards childId={child.id} pictureView={child.pictureView} narrow />
        </AccentProvider>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: 320, maxWidth: maxWidth.narrow },
  head: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  cards: { gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.xl },
});

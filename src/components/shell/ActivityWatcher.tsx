import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export type ActivityWatcherProps = { onActivity: () => void; children: ReactNode };

/** Hears every touch inside, and takes none. */
export function ActivityWatcher({ onActivity, children }: ActivityWatcherProps) {
  return (
    <View style={styles.fill} onTouchStart={onActivity}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

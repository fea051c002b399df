import { StyleSheet, View } from 'react-native';
import type { Ink } from '@/theme';
import { Text } from './Text';

type Props = { label: string; detail?: string; color?: Ink };

/** The middle of a settings row: it takes the room that the controls leave. */
export function RowWords({ label, detail, color }: Props) {
  return (
    <View style={styles.words}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 1, paddingVertical: 3 } });

import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme';

type Props = ViewProps & { gap?: keyof typeof space; wrap?: boolean; justify?: ViewStyle['justifyContent'] };

export function Row({ gap = 'sm', wrap, justify, style, ...rest }: Props) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, { gap: space[gap], justifyContent: justify }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

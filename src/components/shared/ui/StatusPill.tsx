import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { inkOf, radius, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function StatusPill({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon ? <Icon name={icon} size={15} color={inkOf(tone)} /> : null}
      <Text variant="caption" bold color={inkOf(tone)} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, fontSize: 13 },
});

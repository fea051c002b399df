import { Text } from '@/components/shared/ui/Text';
import { makeStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme';

/** A parent's words on a child's card. */
export function ParentNote({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text variant="label" style={styles.note}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: { padding: space.sm, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.field },
}));

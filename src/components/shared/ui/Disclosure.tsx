import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, target } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  title?: string;
  /** Hints at what is inside while it is shut. */
  summary?: string;
  /** Opens it whenever this turns true, as when a field inside has an error. */
  reveal?: boolean;
  children: ReactNode;
};

export function Disclosure({ title, summary, reveal = false, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(reveal);
  const [revealed, setRevealed] = useState(reveal);
  if (reveal !== revealed) {
    setRevealed(reveal);
    if (reveal) setOpen(true);
  }
  const label = title ?? t('common.moreOptions');
  return (
    <Card style={styles.card}>
      <Tappable aria-label={label} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          {summary && !open ? <Text variant="detail">{summary}</Text> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open ? <View style={styles.body}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.large,
    padding: space.md,
    borderRadius: radius.lg,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  body: { gap: space.md, padding: space.md, paddingTop: 0 },
});

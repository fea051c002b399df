import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/ui/Card';
import { Grid } from '@/components/shared/ui/Grid';
import { Picture } from '@/components/shared/ui/Picture';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Text } from '@/components/shared/ui/Text';
import { useStreaks } from '@/hooks/proud/useStreaks';
import { space } from '@/theme';

export function Streaks({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const streaks = useStreaks(childId);
  if (streaks.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('proud.streaks')} picture="fire" />
      <Grid columns={3} wideColumns={6} minCellWidth={100}>
        {streaks.map(({ task, streak }) => (
          <Card key={task.id} label={task.title} style={styles.card}>
            <Picture id={task.icon} size={48} />
            <Text variant="strong" color="accent" center>
              {t('today.streak', { count: streak })}
            </Text>
            <Text variant="caption" center>
              {task.title}
            </Text>
          </Card>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs },
});

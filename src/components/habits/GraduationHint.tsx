import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PraisePrompt } from '@/components/dashboard/PraisePrompt';
import { useReadyHabit } from '@/hooks/habits/useReadyHabit';

export function GraduationHint() {
  const { t } = useTranslation();
  const ready = useReadyHabit();
  if (!ready) return null;
  const { child, task } = ready;
  return (
    <PraisePrompt
      picture="graduationCap"
      color={child.color}
      text={t('habits.graduation.hint', { name: child.name, title: task.title })}
      action={t('habits.graduation.hintAction')}
      onPress={() => router.push(`/parent/habits/${child.id}`)}
    />
  );
}

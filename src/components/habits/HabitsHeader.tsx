import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChildChoice } from '@/components/family/ChildChoice';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Picture } from '@/components/shared/ui/Picture';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { useChildren } from '@/hooks/useFamily';
import type { Child } from '@domain/model/family';

export function HabitsHeader({ child: { id, name, icon } }: { child: Child }) {
  const { t } = useTranslation();
  const hasSiblings = useChildren().length > 1;
  return (
    <>
      <ScreenHeader
        title={t('habits.screen')}
        right={
          <IconButton
            icon="create-outline"
            label={t('habits.edit', { name })}
            onPress={() => router.push(`/parent/children/${id}`)}
          />
        }
      />
      <HeaderCard
        label={t('habits.label')}
        title={t('habits.title', { name })}
        right={<Picture id={icon} frame="avatar" />}
      />
      {hasSiblings ? (
        <ChildChoice
          hideLabel
          label={t('habits.whose')}
          value={id}
          onChange={(childId: string) => router.setParams({ childId })}
        />
      ) : null}
    </>
  );
}

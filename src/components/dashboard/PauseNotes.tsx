import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useCalendar, useChildren } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { absencesOn } from '@domain/daysOff';

export function PauseNotes() {
  const { t } = useTranslation();
  const format = useFormat();
  const calendar = useCalendar();
  const names = new Map(useChildren().map(({ id, name }) => [id, name]));
  return absencesOn(calendar, [...names.keys()]).map(({ childId, back }) => (
    <ItemRow
      key={childId ?? 'family'}
      picture="beach"
      title={childId ? t('dashboard.childPaused', { name: names.get(childId) }) : t('dashboard.familyPaused')}
      detail={t('dashboard.pauseEnds', { day: format.dayShort(back) })}
      onPress={() => router.push('/parent/days-off')}
    />
  ));
}

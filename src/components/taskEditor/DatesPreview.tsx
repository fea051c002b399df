import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/ui/Text';
import { usePlanWords } from '@/hooks/plan/usePlanWords';
import { previewDates, type DraftSetting, type TaskDraft } from '@domain/input/taskDraft';

const DATES_SHOWN = 3;

export function DatesPreview({ setting }: { setting: DraftSetting }) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const { control } = useFormContext<TaskDraft>();
  // Every field has a default, so the draft is whole.
  const draft = useWatch({ control }) as TaskDraft;
  const dates = previewDates(draft, setting, DATES_SHOWN).map(({ day, turn }) => {
    const date = day === setting.today ? t('plan.task.today') : words.day(day);
    return turn ? t('plan.task.previewTurn', { date, name: words.names([turn]) }) : date;
  });
  return (
    <Text variant="detail" center>
      {dates.length > 0 ? t('plan.task.preview', { dates: dates.join(' · ') }) : t('plan.task.previewNone')}
    </Text>
  );
}

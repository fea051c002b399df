import { useTranslation } from 'react-i18next';

import { ChildChoice } from '@/components/family/ChildChoice';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { DateField } from '@/components/shared/ui/DateField';
import { FieldError } from '@/components/shared/ui/Field';
import { Segments } from '@/components/shared/ui/Segments';
import { usePauseForm } from '@/hooks/daysOff/usePauseForm';
import { useCalendar } from '@/hooks/useFamily';
import { addDays, laterOf } from '@domain/days';
import { lengthOf, shortcutRanges, SHORTCUTS } from '@domain/daysOff';
import { LIMITS } from '@domain/limits';

export function PauseForm() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { pause, change, errors, add, busy } = usePauseForm();
  const ranges = shortcutRanges(calendar);
  const count = lengthOf(pause);
  return (
    <Card>
      <ChildChoice
        everyone
        label={t('daysOff.who')}
        value={pause.childId}
        onChange={(childId) => change({ childId })}
      />
      <Segments
        label={t('daysOff.when')}
        options={SHORTCUTS.map((value) => ({ value, label: t(`daysOff.shortcuts.${value}`) }))}
        value={SHORTCUTS.find((name) => ranges[name].from === pause.from && ranges[name].to === pause.to)}
        onChange={(name) => change(ranges[name])}
      />
      <DateField
        label={t('daysOff.from')}
        value={pause.from}
        min={addDays(calendar.today, -LIMITS.pauseReachDays)}
        error={errors.from}
        onChange={(from) => change({ from, to: laterOf(from, pause.to) })}
      />
      <DateField
        label={t('daysOff.to')}
        value={pause.to}
        min={pause.from}
        error={errors.to}
        onChange={(to) => change({ to })}
      />
      <FieldError text={errors.refusal} />
      <Button
        size="large"
        label={count > 0 ? t('daysOff.add', { count }) : t('daysOff.addUncounted')}
        busy={busy}
        onPress={add}
      />
    </Card>
  );
}

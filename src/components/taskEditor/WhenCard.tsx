import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Card } from '@/components/shared/ui/Card';
import { DateField } from '@/components/shared/ui/DateField';
import { Segments } from '@/components/shared/ui/Segments';
import { TimeField } from '@/components/shared/ui/TimeField';
import { WeekdayPicker } from '@/components/shared/ui/WeekdayPicker';
import { useChoice } from '@/hooks/plan/useChoice';
import { useCalendar } from '@/hooks/useFamily';
import type { Day } from '@domain/days';
import type { TaskDraft } from '@domain/input/taskDraft';

const KINDS = ['once', 'daily', 'weekdays', 'more'] as const;
const RHYTHMS = ['daily', 'weekdays', 'monthly'] as const;
const DEPENDENT = ['date', 'interval', 'weekdays', 'monthDay', 'startDate', 'endDate'] as const;

export function WhenCard({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const { today, weekStart } = useCalendar();
  const { control, clearErrors } = useFormContext<TaskDraft>();
  const custom = useChoice(control, 'custom');
  const repeat = useChoice(control, 'repeat');
  const date = useChoice(control, 'date');
  const weekdays = useChoice(control, 'weekdays');
  const start = useChoice(control, 'startDate');
  const end = useChoice(control, 'endDate');
  const dueTime = useChoice(control, 'dueTime');

  const passed = (day: Day | null) => (day && day < today ? t('refusals.pastDay') : undefined);

  function chooseRepeat(value: TaskDraft['repeat']) {
    clearErrors(DEPENDENT);
    repeat.onChange(value);
  }

  function chooseStart(day: Day) {
    clearErrors('endDate');
    start.onChange(day);
  }

  function chooseKind(kind: (typeof KINDS)[number]) {
    custom.onChange(kind === 'more');
    if (kind !== 'more') chooseRepeat(kind);
    else if (repeat.value === 'once') chooseRepeat('daily');
  }

  return (
    <Card>
      <Segments
        label={t('plan.task.when')}
        options={KINDS.map((value) => ({ value, label: t(`plan.task.repeats.${value}`) }))}
        value={custom.value || repeat.value === 'monthly' ? 'more' : repeat.value}
        onChange={chooseKind}
      />
      {repeat.value === 'once' ? (
        <DateField
          {...date}
          label={t('plan.task.date')}
          min={today}
          error={date.error ?? passed(date.value)}
        />
      ) : null}
      {custom.value && repeat.value !== 'once' ? (
        <Rhythm value={repeat.value} onChange={chooseRepeat} />
      ) : null}
      {repeat.value === 'weekdays' ? (
        <WeekdayPicker {...weekdays} label={t('plan.task.weekdays')} hideLabel weekStart={weekStart} />
      ) : null}
      {custom.value ? (
        <>
          <DateField
            {...start}
            label={t('plan.task.start')}
            min={isNew ? today : undefined}
            onChange={chooseStart}
          />
          <DateField
            {...end}
            label={t('plan.task.end')}
            min={today}
            error={end.error ?? passed(end.value)}
            onClear={() => end.onChange(null)}
          />
        </>
      ) : null}
      <TimeField {...dueTime} label={t('plan.task.dueTime')} onClear={() => dueTime.onChange(null)} />
    </Card>
  );
}

type RhythmKind = (typeof RHYTHMS)[number];

function Rhythm({ value, onChange }: { value: RhythmKind; onChange: (value: RhythmKind) => void }) {
  const { t } = useTranslation();
  const { control } = useFormContext<TaskDraft>();
  const number =
    value === 'monthly'
      ? ({ name: 'monthDay', label: t('plan.task.monthDay'), hint: t('plan.task.monthDayHint') } as const)
      : ({ name: 'interval', label: t(`plan.task.intervals.${value}`) } as const);
  return (
    <>
      <Segments
        label={t('plan.task.rhythm')}
        options={RHYTHMS.map((rhythm) => ({ value: rhythm, label: t(`plan.task.rhythms.${rhythm}`) }))}
        value={value}
        onChange={onChange}
      />
      <FormTextField key={number.name} {...number} control={control} inputMode="numeric" selectTextOnFocus />
    </>
  );
}

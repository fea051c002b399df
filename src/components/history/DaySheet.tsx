import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListOnItsWay } from '@/components/account/ListOnItsWay';
import { Banner } from '@/components/shared/ui/Banner';
import { Button } from '@/components/shared/ui/Button';
import { Sheet } from '@/components/shared/ui/Sheet';
import { useDay } from '@/hooks/history/useDay';
import { useCalendar, useChildren, useTasks } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { unlistedRows } from '@domain/corrections';
import { sumOf } from '@domain/dayLines';
import type { Day } from '@domain/days';
import type { Summary } from '@domain/model/tasks';

import { DayRows } from './DayRows';
import { RecordSheet } from './RecordSheet';

type Props = { day: Day; summaries: Summary[] | undefined; onClose: () => void };

export function DaySheet({ day, summaries, onClose }: Props) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const tasks = useTasks();
  const children = useChildren();
  const dayName = useFormat().dayHeading(day);
  const { lines, stored } = useDay(day, summaries);
  const [recording, setRecording] = useState(false);
  const unlisted = stored
    ? children.flatMap(({ id }) => unlistedRows(id, day, { tasks, rows: stored, calendar }))
    : [];

  function sumLine() {
    if (!lines?.length) return undefined;
    const { approved, scheduled, points } = sumOf(lines);
    if (scheduled === 0) return t('history.day.allExcused');
    if (day > calendar.today) return t('history.day.planned', { count: scheduled });
    const rate = t('history.day.approved', { approved, scheduled });
    return stored ? `${rate} · ${t('common.points', { count: points })}` : rate;
  }

  return (
    <>
      <Sheet
        open
        onClose={onClose}
        title={dayName}
        detail={sumLine()}
        footer={
          unlisted.length > 0 ? (
            <Button
              tier="outline"
              icon="add"
              label={t('history.other.title')}
              onPress={() => setRecording(true)}
            />
          ) : null
        }
      >
        {lines && !stored ? (
          <Banner
            icon="cloud-offline-outline"
            title={t('history.day.offlineTitle')}
            text={t('history.day.offlineText')}
          />
        ) : null}
        {lines ? <DayRows lines={lines} stored={stored} onLeave={onClose} /> : <ListOnItsWay />}
      </Sheet>
      {recording ? (
        <RecordSheet dayName={dayName} unlisted={unlisted} onClose={() => setRecording(false)} />
      ) : null}
    </>
  );
}

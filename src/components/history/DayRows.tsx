import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildChoice } from '@/components/family/ChildChoice';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { useChild } from '@/hooks/useFamily';
import type { DayLine } from '@domain/dayLines';
import type { Occurrence } from '@domain/model/tasks';

import { DayRow } from './DayRow';

const FILTER_ABOVE = 12;
const ROWS_IN_VIEW = 9;

type Props = { lines: DayLine[]; stored: Occurrence[] | undefined; onLeave: () => void };

export function DayRows({ lines, stored, onLeave }: Props) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const [chosenId, chooseChild] = useState<string | null>(null);
  const needsFilter = lines.length > FILTER_ABOVE && lines[0]?.childId !== lines.at(-1)?.childId;
  const childId = useChild(needsFilter ? chosenId : null)?.id ?? null;
  const shown = useScreenfuls(
    childId ? lines.filter((line) => line.childId === childId) : lines,
    ROWS_IN_VIEW,
  );
  return (
    <>
      {needsFilter ? (
        <ChildChoice
          everyone
          hideLabel
          label={t('history.day.whose')}
          value={childId}
          onChange={chooseChild}
        />
      ) : null}
      {shown.map((line) => (
        <DayRow
          key={line.id}
          {...line}
          stored={stored}
          open={line.id === openId}
          onOpen={setOpenId}
          onLeave={onLeave}
        />
      ))}
      {shown.length === 0 ? (
        <EmptyState
          picture="kite"
          title={t('history.day.emptyTitle')}
          text={childId ? undefined : t('history.day.emptyText')}
        />
      ) : null}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildChoice } from '@/components/family/ChildChoice';
import { Button } from '@/components/shared/ui/Button';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Sheet } from '@/components/shared/ui/Sheet';
import { Text } from '@/components/shared/ui/Text';
import { useCorrections } from '@/hooks/history/useCorrections';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { useChildren } from '@/hooks/useFamily';
import type { Occurrence } from '@domain/model/tasks';

type Props = { dayName: string; unlisted: Occurrence[]; onClose: () => void };

/** Records a task that was done on a day when it was on nobody's list. */
export function RecordSheet({ dayName, unlisted, onClose }: Props) {
  const { t } = useTranslation();
  const children = useChildren();
  const [childId, chooseChild] = useState(unlisted[0]?.childId);
  const name = children.find(({ id }) => id === childId)?.name;
  const rows = useScreenfuls(unlisted.filter((row) => row.childId === childId));
  return (
    <Sheet open onClose={onClose} title={t('history.other.title')} detail={dayName}>
      <ChildChoice label={t('history.other.who')} value={childId} onChange={chooseChild} />
      {name
        ? rows.map((row) => <UnlistedRow key={row.id} row={row} name={name} onRecorded={onClose} />)
        : null}
      {name && rows.length === 0 ? <Text color="muted">{t('history.other.none', { name })}</Text> : null}
    </Sheet>
  );
}

function UnlistedRow({ row, name, onRecorded }: { row: Occurrence; name: string; onRecorded: () => void }) {
  const { t } = useTranslation();
  const about = { title: row.title, name };
  const { record, busy } = useCorrections(row, about);
  return (
    <ItemRow
      plain
      picture={row.icon}
      title={row.title}
      points={row.points}
      right={
        <Button
          tier="secondary"
          label={t('history.other.record')}
          spokenLabel={t('history.other.recordFor', about)}
          busy={busy}
          onPress={() => record(onRecorded)}
        />
      }
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { BelowFold } from '@/components/shared/ui/BelowFold';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Columns } from '@/components/shared/ui/Columns';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Segments } from '@/components/shared/ui/Segments';
import { Text } from '@/components/shared/ui/Text';
import { useStarters } from '@/hooks/starters/useStarters';
import type { Child } from '@domain/model/family';
import { AGE_BANDS } from '@domain/starterPacks';
import type { Starter } from '@domain/starters';

import { StarterRow } from './StarterRow';
import { StarterSheet } from './StarterSheet';

export function StarterPack({ child, onDone }: { child: Child; onDone: () => void }) {
  const { t } = useTranslation();
  const { band, setBand, starters, things, change, add, adding, reworded } = useStarters(child, onDone);
  const [edited, setEdited] = useState<Starter | null>(null);

  function section(kind: Starter['kind']) {
    const offered = starters.filter((starter) => starter.kind === kind);
    return (
      <>
        <SectionTitle title={t(`plan.lists.${kind}`)} />
        <Card label={t(`plan.lists.${kind}`)}>
          {offered.map((starter) => (
            <StarterRow
              key={starter.key}
              starter={starter}
              childId={child.id}
              onTick={(ticked) => change(starter.key, { ticked })}
              onEdit={() => setEdited(starter)}
            />
          ))}
          {offered.length > 0 ? null : (
            <Text color="muted">{t('starters.nothingLeft', { name: child.name })}</Text>
          )}
        </Card>
      </>
    );
  }

  const footer = (
    <>
      <Button
        size="large"
        label={things ? t('starters.add', { things }) : t('starters.tickSome')}
        disabled={!things}
        busy={adding}
        onPress={add}
      />
      <Button tier="ghost" label={t('starters.skip')} disabled={adding} onPress={onDone} />
    </>
  );

  return (
    <Page footer={footer}>
      <ScreenHeader title={t('starters.titleFor', { name: child.name })} onBack={onDone} />
      <Card>
        <Segments
          label={t('starters.age')}
          hint={t('starters.ageHint')}
          options={AGE_BANDS.map((value) => ({ value, label: t(`starters.bands.${value}`) }))}
          value={band}
          onChange={setBand}
        />
      </Card>
      <Columns left={section('tasks')} right={<BelowFold>{section('rewards')}</BelowFold>} />
      {edited ? (
        <StarterSheet
          starter={edited}
          onSave={(fields) => change(edited.key, { ...fields, ticked: true })}
          onClose={() => setEdited(null)}
        />
      ) : null}
      <LeaveGuard when={reworded && !adding} />
    </Page>
  );
}

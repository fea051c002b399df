import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useCalendar } from '@/hooks/useFamily';
import { pausesByStage } from '@domain/daysOff';

import { PauseRow } from './PauseRow';

export function PauseList() {
  const { t } = useTranslation();
  const groups = pausesByStage(useCalendar());
  if (groups.length === 0)
    return <EmptyState picture="beach" title={t('daysOff.none')} text={t('daysOff.noneText')} />;
  return groups.map(({ stage, pauses }) => (
    <Fragment key={stage}>
      <SectionTitle title={t(`daysOff.stages.${stage}`)} />
      {pauses.map((pause) => (
        <PauseRow key={pause.id} pause={pause} />
      ))}
    </Fragment>
  ));
}

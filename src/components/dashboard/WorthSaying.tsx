import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useWorthSaying } from '@/hooks/dashboard/useWorthSaying';
import type { PraiseForm } from '@/hooks/praise/usePraiseForm';
import { useFormat } from '@/i18n/useFormat';
import type { Highlight } from '@domain/highlights';

import { PraisePrompt } from './PraisePrompt';

const factsOf = ({ child, task, count }: Highlight) => ({ name: child.name, title: task?.title, count });

export function WorthSaying({ onPraise }: { onPraise: PraiseForm['open'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { highlight, unpraised } = useWorthSaying();
  const [next] = unpraised;
  if (!highlight && !next) return null;
  return (
    <>
      <SectionTitle title={t('dashboard.worthSaying')} />
      {highlight ? (
        <PraisePrompt
          picture={highlight.task?.icon ?? 'glowingStar'}
          color={highlight.child.color}
          text={t(`dashboard.highlights.${highlight.kind}`, factsOf(highlight))}
          action={t('dashboard.tell', { name: highlight.child.name })}
          onPress={() =>
            onPraise({
              childId: highlight.child.id,
              note: t(`dashboard.words.${highlight.kind}`, factsOf(highlight)),
            })
          }
        />
      ) : null}
      {next ? (
        <PraisePrompt
          picture="loveLetter"
          color={next.color}
          text={t('dashboard.unpraised', {
            names: format.list(unpraised.map(({ name }) => name)),
            count: unpraised.length,
          })}
          action={t('dashboard.praiseChild', { name: next.name })}
          onPress={() => onPraise({ childId: next.id })}
        />
      ) : null}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { useFailureText } from '@/hooks/useFailure';
import type { Failure } from '@/stores/server';

interface Props {
  title: string;
  failure?: Failure;
  children?: ReactNode;
}

const PICTURES = { offline: 'cloud', full: 'box', gone: 'owl' } as const;

/** Takes the place of an editor that has nothing to edit. */
export function EditorNotice({ title, failure, children }: Props) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  const kind = failure?.reason === 'offline' ? 'offline' : failure?.limit ? 'full' : 'gone';
  return (
    <Page width="narrow">
      <ScreenHeader title={title} />
      {failure ? (
        <EmptyState picture={PICTURES[kind]} title={t(`plan.form.${kind}`)} text={textOf(failure)} />
      ) : (
        children
      )}
    </Page>
  );
}

import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/shared/ui/LinkRow';
import { useClosingAction } from '@/hooks/plan/useClosingAction';
import { useClient } from '@/hooks/useClient';

import { DeleteQuestion } from './DeleteQuestion';

interface Props {
  command: 'deleteTask' | 'deleteReward' | 'deleteChild';
  id: string;
  name: string;
  label: string;
  text: string;
}

/** Deletes what an editor shows, after a question, and closes the editor. */
export function DeleteButton({ command, id, name, label, text }: Props) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { reset } = useFormContext();
  const { closeAfter, busy } = useClosingAction();
  const [asking, setAsking] = useState(false);

  async function remove() {
    const outcome = await server.send(command, { id });
    // Changes to something that is gone are not worth a second question.
    if (outcome.ok) reset();
    return outcome;
  }

  return (
    <>
      <LinkRow danger icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      {asking ? (
        <DeleteQuestion
          name={name}
          text={text}
          busy={busy}
          onConfirm={() => closeAfter(remove(), { text: t('plan.form.deleted', { name }) })}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

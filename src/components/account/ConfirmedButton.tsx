import { useState } from 'react';

import { Button } from '@/components/shared/ui/Button';
import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import type { Outcome } from '@/stores/server';

type Props = {
  label: string;
  spokenLabel?: string;
  question: string;
  text: string;
  act: () => Promise<Outcome>;
};

/** A button that takes someone's access away, once the parent has said yes. */
export function ConfirmedButton({ label, spokenLabel, question, text, act }: Props) {
  const [asking, setAsking] = useState(false);
  const { run, busy } = useAction();

  async function confirm() {
    if ((await run(act())).ok) setAsking(false);
  }

  return (
    <>
      <Button tier="outline" label={label} spokenLabel={spokenLabel} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={question}
        text={text}
        confirmLabel={label}
        onConfirm={confirm}
        busy={busy}
        danger
      />
    </>
  );
}

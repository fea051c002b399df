import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useRangeText } from '@/hooks/daysOff/useRangeText';
import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import { useChild, useToday } from '@/hooks/useFamily';
import { AccentProvider } from '@/hooks/useTheme';
import { showToast } from '@/stores/toasts';
import { canEnd } from '@domain/daysOff';
import type { Pause } from '@domain/model/family';

type Way = 'end' | 'remove';

export function PauseRow({ pause }: { pause: Pause }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();
  const child = useChild(pause.childId);
  const days = useRangeText()(pause);
  const [asked, setAsked] = useState<Way>();
  const ways: Way[] = canEnd(pause, useToday()) ? ['end', 'remove'] : ['remove'];
  const name = child?.name ?? t('dashboard.everyone');

  async function stop(way: Way) {
    const { ok } = await run(server.send('endPause', { id: pause.id, keepPast: way === 'end' }));
    if (!ok) return;
    setAsked(undefined);
    showToast({ tone: 'success', text: t(`daysOff.${way}.done`) });
  }

  return (
    <>
      <AccentProvider color={child?.color}>
        <ItemRow
          picture={child?.icon ?? 'house'}
          frame="avatar"
          title={name}
          detail={days}
          right={ways.map((way) => (
            <Button
              key={way}
              tier="outline"
              label={t(`daysOff.${way}.action`)}
              spokenLabel={t(`daysOff.${way}.spoken`, { name, days })}
              onPress={() => setAsked(way)}
            />
          ))}
        />
      </AccentProvider>
      {asked ? (
        <ConfirmSheet
          open
          onClose={() => setAsked(undefined)}
          title={t(`daysOff.${asked}.title`)}
          text={t(`daysOff.${asked}.text`)}
          confirmLabel={t(`daysOff.${asked}.confirm`)}
          danger={asked === 'remove'}
          busy={busy}
          onConfirm={() => void stop(asked)}
        />
      ) : null}
    </>
  );
}

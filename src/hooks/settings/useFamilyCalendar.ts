import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient, useClientState } from '@/hooks/useClient';
import { useToday } from '@/hooks/useFamily';
import { deviceCalendar } from '@/services/deviceCalendar';
import { placeOf } from '@/services/timeZones';
import { showToast } from '@/stores/toasts';
import type { Day } from '@domain/days';
import { wallClock } from '@domain/zones';

import { useInstantEdit } from './useInstantEdit';

export function useFamilyCalendar() {
  const { t } = useTranslation();
  const { server } = useClient();
  const now = useClientState((state) => state.now);
  const today = useToday();
  const [device] = useState(deviceCalendar);
  const [leap, setLeap] = useState<{ timeZone: string; day: Day } | null>(null);
  const [family, edit] = useInstantEdit('family', (_, { timeZone, weekStart }) =>
    server.send('setCalendar', { timeZone, weekStart }),
  );

  async function moveTo(timeZone: string) {
    setLeap(null);
    if (await edit({ timeZone }))
      showToast({ tone: 'success', text: t('settings.zone.saved', { place: placeOf(timeZone) }) });
  }

  function chooseZone(timeZone: string) {
    const { day } = wallClock(timeZone, now);
    if (day > today) setLeap({ timeZone, day });
    else void moveTo(timeZone);
  }

  return {
    timeZone: family.timeZone,
    weekStart: family.weekStart,
    now,
    device,
    chooseZone,
    /** A move to where it is already tomorrow closes today for good, so it waits for a yes. */
    leap,
    confirmLeap: moveTo,
    cancelLeap: () => setLeap(null),
    chooseWeekStart: (weekStart: number) => void edit({ weekStart }),
  };
}

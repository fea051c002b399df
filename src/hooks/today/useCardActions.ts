import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useTapGuard } from '@/hooks/useTapGuard';
import { haptics } from '@/services/haptics';
import type { DayCard } from '@domain/dayCards';

const ACTIONS = {
  open: { kind: 'report', word: 'today.done', icon: 'checkmark', feel: 'done' },
  reported: { kind: 'undo', word: 'common.undo', icon: 'arrow-undo', feel: 'choose' },
  rejected: { kind: 'retry', word: 'common.retry', icon: 'refresh', feel: 'choose' },
  approved: null,
  missed: null,
  excused: null,
  taken: null,
} as const;

/** The one thing that a child can do with a card as it stands: go `forward`, or `undo`. */
export function useCardActions(card: DayCard) {
  const { t } = useTranslation();
  const { queue } = useClient();
  const { resting, rest, guardStyle } = useTapGuard();
  const action = ACTIONS[card.status];

  const button = action && {
    label: t(action.word),
    spokenLabel: t('common.labelAndValue', { label: t(action.word), value: card.title }),
    icon: action.icon,
    onPress() {
      rest();
      haptics[action.feel]();
      void queue.act(action.kind, card);
    },
  };

  return {
    forward: action?.kind === 'undo' ? null : button,
    undo: action?.kind === 'undo' ? button : null,
    guardStyle,
    // They stay through a double tap, or the list would move under the finger.
    showsSteps: card.steps.length > 0 && (card.status === 'open' || resting),
  };
}

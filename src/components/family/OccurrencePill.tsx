import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/ui/Icon';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import type { Tone } from '@/theme';
import type { ShownOccurrence } from '@domain/occurrences';

type Status = ShownOccurrence['status'];

const LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  reported: { tone: 'warning', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'arrow-undo-outline' },
  missed: { tone: 'neutral', icon: 'remove-circle-outline' },
  excused: { tone: 'neutral', icon: 'cafe-outline' },
};

export function OccurrencePill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`today.status.${status}`)} {...LOOKS[status]} />;
}

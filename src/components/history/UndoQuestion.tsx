import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';
import { useUndoDecision } from '@/hooks/approvals/useUndoDecision';
import type { ItemRef } from '@domain/model/points';

export interface Undoing {
  item: ItemRef;
  title: string;
  name: string;
  points: number;
}

export function UndoQuestion({ item, title, name, points, onClose }: Undoing & { onClose: () => void }) {
  const { t } = useTranslation();
  const { undo, busy } = useUndoDecision();
  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t(`history.undo.${item.kind}.title`)}
      text={t(`history.undo.${item.kind}.text`, { title, name, count: points })}
      confirmLabel={t(`history.undo.${item.kind}.confirm`)}
      busy={busy}
      onConfirm={() => undo([item]).then(onClose)}
    />
  );
}

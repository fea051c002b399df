import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until its owner closes it, so a failure can be shown. */
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        size="large"
        tier={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button tier="outline" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}

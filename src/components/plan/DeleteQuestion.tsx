import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ui/ConfirmSheet';

interface Props {
  name: string;
  /** What deleting it does. */
  text: string;
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteQuestion({ name, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      open
      danger
      title={t('plan.form.deleteQuestion', { name })}
      confirmLabel={t('common.delete')}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import type { ButtonProps } from '@/components/shared/ui/Button';

/** What an invited parent sees in place of a screen that is the founder's. */
export function FounderOnly({ text, action }: { text: string; action?: ButtonProps }) {
  const { t } = useTranslation();
  return <EmptyState picture="key" title={t('account.founderOnly')} text={text} action={action} />;
}

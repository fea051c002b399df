import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { Button, type ButtonProps } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';

interface Props {
  title: string;
  save: Pick<ButtonProps, 'label' | 'busy' | 'onPress'>;
  /** The form's work is stored, so leaving loses nothing. */
  closed: boolean;
  /** Shown above the button while the form has no errors. */
  summary?: ReactNode;
  width?: 'narrow' | 'wide';
  children: ReactNode;
}

/** The frame of the task, reward and child editors. It belongs inside their FormProvider. */
export function EditorPage({ title, save, closed, summary, width = 'narrow', children }: Props) {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState();
  const footer = (
    <>
      {Object.keys(errors).length > 0 ? <FieldError text={t('plan.form.check')} /> : summary}
      <Button size="large" {...save} />
    </>
  );
  return (
    <Page width={width} footer={footer}>
      <ScreenHeader title={title} />
      {children}
      <LeaveGuard when={isDirty && !closed} />
    </Page>
  );
}

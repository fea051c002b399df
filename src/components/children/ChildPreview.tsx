import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { PicturePicker } from '@/components/shared/ui/PicturePicker';
import { useChoice } from '@/hooks/plan/useChoice';
import type { ChildFields } from '@domain/input/forms';

/** The top of the child's own screen, as the form would make it. */
export function ChildPreview() {
  const { t } = useTranslation();
  const { control } = useFormContext<ChildFields>();
  const name = useWatch({ control, name: 'name' });
  const icon = useChoice(control, 'icon');
  return (
    <HeaderCard
      label={t('children.preview')}
      title={name.trim() || t('children.unnamed')}
      right={<PicturePicker {...icon} first="children" frame="avatar" size={64} />}
    />
  );
}

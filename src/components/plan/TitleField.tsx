import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Field } from '@/components/shared/ui/Field';
import { PicturePicker } from '@/components/shared/ui/PicturePicker';
import type { PictureGroup, PictureId } from '@domain/pictures';

export function TitleField({ placeholder, pictures }: { placeholder: string; pictures: PictureGroup }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ title: string; icon: PictureId }>();
  const { value, onChange } = useController({ control, name: 'icon' }).field;
  return (
    <Field label={t('plan.form.iconAndTitle')}>
      <FormTextField
        control={control}
        name="title"
        label={t('plan.form.title')}
        hideLabel
        placeholder={placeholder}
        autoComplete="off"
        enterKeyHint="done"
        left={<PicturePicker value={value} onChange={onChange} first={pictures} />}
      />
    </Field>
  );
}

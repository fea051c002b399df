import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Field } from '@/components/shared/ui/Field';
import { PicturePicker } from '@/components/shared/ui/PicturePicker';
import { useSuggestedIcon } from '@/hooks/plan/useSuggestedIcon';
import type { PictureGroup, PictureId } from '@domain/pictures';

type Props = { placeholder: string; pictures: PictureGroup };

export function TitleField({ placeholder, pictures }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ title: string; icon: PictureId }>();
  const { icon, choose, suggestFor } = useSuggestedIcon(control);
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
        onChangeText={suggestFor}
        left={<PicturePicker value={icon} onChange={choose} first={pictures} />}
      />
    </Field>
  );
}

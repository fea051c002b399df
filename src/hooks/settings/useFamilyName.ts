import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useClient } from '@/hooks/useClient';
import { useFamily } from '@/hooks/useFamily';
import { useFormAction } from '@/hooks/useFormAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toasts';
import { familyName } from '@domain/input/forms';

const nameFields = z.strictObject({ name: familyName });

export function useFamilyName() {
  const { t } = useTranslation();
  const { server } = useClient();
  const { name } = useFamily();
  const { control, handleSubmit, reset } = useSchemaForm(nameFields, { name });
  const isDirty = Boolean(useFormState({ control }).dirtyFields.name);
  const { run, busy, errors } = useFormAction();

  // Follows a change made on another device, unless something is being typed here.
  useEffect(() => reset({ name }, { keepDirtyValues: true }), [name, reset]);

  const save = handleSubmit((fields) =>
    run(
      () => server.editFamily(fields),
      () => {
        reset(fields);
        showToast({ tone: 'success', text: t('settings.family.nameSaved') });
      },
    ),
  );

  return { control, isDirty, busy, error: errors.form, save: () => void save() };
}

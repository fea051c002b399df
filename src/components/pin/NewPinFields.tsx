import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PIN_FIELD } from '@/components/auth/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import * as field from '@domain/input/fields';

type PinTwice = { pin: string; pinAgain: string };

type Props<Typed extends PinTwice, Clean> = {
  form: UseFormReturn<Typed, unknown, Clean>;
  label: string;
  onSubmit: () => void;
};

/** A PIN and its repeat. A number pad has no Next key, so the fourth digit moves on by itself. */
export function NewPinFields<Typed extends PinTwice, Clean>({ form, label, onSubmit }: Props<Typed, Clean>) {
  const { t } = useTranslation();
  const again = 'pinAgain' as FieldPath<Typed>;
  return (
    <>
      <FormTextField
        {...PIN_FIELD}
        control={form.control}
        name={'pin' as FieldPath<Typed>}
        label={label}
        hint={t('account.pin.hint')}
        onChangeText={(typed) => field.pin.safeParse(typed).success && form.setFocus(again)}
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        {...PIN_FIELD}
        control={form.control}
        name={again}
        label={t('account.pin.again')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/shared/ui/TextField';
import { useProblemText } from '@/hooks/useSchemaForm';

type Props<Typed extends FieldValues, Clean> = ComponentProps<typeof TextField> & {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
};

/** A text field of a form. `error` is for the server's refusal; the schema's own message comes first. */
export function FormTextField<Typed extends FieldValues, Clean>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: Props<Typed, Clean>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problemText = useProblemText();
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={problemText(fieldState.error) ?? error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

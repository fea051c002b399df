import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { useProblemText } from '../useSchemaForm';

/** A form's field as the `value`, `onChange` and `error` of a control that is not typed into. */
export function useChoice<Typed extends FieldValues, Name extends FieldPath<Typed>, Clean>(
  control: Control<Typed, unknown, Clean>,
  name: Name,
) {
  const problemText = useProblemText();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return {
    value,
    onChange: (chosen: FieldPathValue<Typed, Name>) => onChange(chosen),
    error: problemText(error),
  };
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodMiniType } from 'zod/mini';

import { readProblem } from '@domain/input/problems';

/** A form checked by the very schema that the server uses. */
export const useSchemaForm = <Typed extends FieldValues, Clean>(
  schema: ZodMiniType<Clean, Typed>,
  defaultValues: DefaultValues<Typed>,
) => useForm<Typed, unknown, Clean>({ resolver: standardSchemaResolver(schema), defaultValues });

export function useProblemText() {
  const { t } = useTranslation();
  return (error: Partial<Pick<FieldError, 'message'>> | undefined): string | undefined => {
    if (!error) return undefined;
    const { kind, min, max } = readProblem(error.message ?? '');
    return t(`problems.${kind}`, { min, max });
  };
}

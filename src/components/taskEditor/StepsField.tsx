import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Field } from '@/components/shared/ui/Field';
import { IconButton } from '@/components/shared/ui/IconButton';
import { TextField } from '@/components/shared/ui/TextField';
import { useChoice } from '@/hooks/plan/useChoice';
import { useProblemText } from '@/hooks/useSchemaForm';
import { isWritten, type TaskDraft } from '@domain/input/taskDraft';
import { LIMITS } from '@domain/limits';

export function StepsField() {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { control } = useFormContext<TaskDraft>();
  const { errors } = useFormState({ control });
  const { value: steps, onChange } = useChoice(control, 'steps');
  const [hasAdded, setHasAdded] = useState(false);

  // Empty steps are left out before the check, so its errors count only the written ones.
  const errorOf = (step: string, index: number) =>
    isWritten(step) ? problemText(errors.steps?.[steps.slice(0, index).filter(isWritten).length]) : undefined;

  function add() {
    setHasAdded(true);
    onChange([...steps, '']);
  }

  return (
    <Field label={t('plan.task.steps')} hint={t('plan.task.stepsHint', { max: LIMITS.steps })}>
      {steps.map((step, index) => (
        <TextField
          key={index}
          label={t('plan.task.step', { number: index + 1 })}
          placeholder={t('plan.task.step', { number: index + 1 })}
          hideLabel
          autoFocus={hasAdded}
          value={step}
          error={errorOf(step, index)}
          onChangeText={(text) => onChange(steps.map((other, place) => (place === index ? text : other)))}
          right={
            <IconButton
              tier="ghost"
              icon="close"
              label={t('plan.task.removeStep', { number: index + 1 })}
              onPress={() => onChange(steps.filter((_, place) => place !== index))}
            />
          }
        />
      ))}
      {steps.length < LIMITS.steps ? (
        <Button tier="secondary" icon="add" label={t('plan.task.addStep')} onPress={add} />
      ) : null}
    </Field>
  );
}

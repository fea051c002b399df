import { useState } from 'react';

import { useClient } from '@/hooks/useClient';
import { useFormAction } from '@/hooks/useFormAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { deviceCalendar } from '@/services/deviceCalendar';
import { useJourney } from '@/stores/journey';
import { setupFields } from '@domain/input/accountForms';

export function useFamilySetup() {
  const { parentMode, newId } = useClient();
  const { language } = useLanguage();
  const [id] = useState(newId);
  const form = useSchemaForm(setupFields, { name: '', pin: '', pinAgain: '' });
  const { run, busy, errors } = useFormAction();

  async function create(name: string, pin: string) {
    // Set first: the gate moves on as soon as the family has arrived.
    useJourney.setState({ next: '/parent/children/new?first=1' });
    const outcome = await parentMode.createFamily({ id, name, pin, language, ...deviceCalendar() });
    if (!outcome.ok) useJourney.setState({ next: null });
    return outcome;
  }

  return {
    form,
    busy,
    error: errors.form,
    submit: () => void form.handleSubmit(({ name, pin }) => run(() => create(name, pin)))(),
  };
}

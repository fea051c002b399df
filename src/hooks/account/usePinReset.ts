import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient, useClientState } from '@/hooks/useClient';
import { useDevice } from '@/hooks/useFamily';
import { useFormAction } from '@/hooks/useFormAction';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { stillWorks, useAwaitedCodes, whenSent } from '@/stores/awaitedCodes';
import { showToast } from '@/stores/toasts';
import { pinResetFields } from '@domain/input/accountForms';

export function usePinReset() {
  const { t } = useTranslation();
  const { server, parentMode, newId, serverNow } = useClient();
  const { language } = useLanguage();
  const deviceId = useDevice().id;
  const attempt = useAwaitedCodes(({ pinReset }) => (pinReset?.deviceId === deviceId ? pinReset : null));
  const sentAt = useClientState(({ now }) => (stillWorks(attempt, now) ? attempt?.sentAt : undefined));
  const [firstId] = useState(newId);
  const attemptId = attempt?.attemptId ?? firstId;
  const form = useSchemaForm(pinResetFields, { code: '', pin: '', pinAgain: '' });
  const { run, ...action } = useFormAction({ wrongCode: 'code', codeExpired: 'code' });

  async function mailCode() {
    const sent = whenSent(await server.send('requestPinReset', { attemptId, language }), serverNow());
    if (sent.ok) useAwaitedCodes.setState({ pinReset: { deviceId, attemptId, sentAt: sent.result } });
    return sent;
  }

  function openParentMode() {
    showToast({ text: t('account.pin.changed'), tone: 'success' });
    router.dismissTo('/parent');
    useAwaitedCodes.setState({ pinReset: null });
  }

  const save = form.handleSubmit(({ code, pin }) =>
    run(() => parentMode.resetPin({ attemptId, code, pin }), openParentMode),
  );

  return { ...action, form, sentAt, mailCode, start: () => void run(mailCode), submit: () => void save() };
}

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClient } from '@/hooks/useClient';
import { useFailureText } from '@/hooks/useFailure';
import { saveText } from '@/services/exports/files';
import { selectFamily, selectToday } from '@/stores/selectors';
import { showToast } from '@/stores/toasts';

import { EXPORT_FILES, fileNameOf, type ExportKind } from './exportFiles';
import { gather, type Progress } from './gather';

/** One export at a time. Leaving the screen cancels it. */
export function useFileExport() {
  const { t } = useTranslation();
  const { store, server } = useClient();
  const textOf = useFailureText();
  const [running, setRunning] = useState<(Progress & { kind: ExportKind }) | null>(null);
  const [failure, setFailure] = useState<{ kind: ExportKind; text: string } | null>(null);
  const job = useRef<AbortController>(null);

  useEffect(() => () => job.current?.abort(), []);

  async function make(kind: ExportKind, signal: AbortSignal) {
    const { type, needs, write } = EXPORT_FILES[kind];
    const state = store.getState();
    const outcome = await gather(needs, {
      server,
      signal,
      span: { from: selectFamily(state).createdAt, to: state.now },
      onProgress: (progress) => setRunning({ kind, ...progress }),
    });
    if (!outcome) return;
    if (!outcome.ok) return setFailure({ kind, text: textOf(outcome.refused) });
    const name = fileNameOf(t(`exports.files.${kind}.fileName`), selectToday(state));
    await saveText(name, type, write(outcome.result, state, t));
    showToast({ tone: 'success', text: t('exports.files.ready', { name: `${name}.${type}` }) });
  }

  async function start(kind: ExportKind) {
    job.current?.abort();
    job.current = new AbortController();
    const { signal } = job.current;
    setFailure(null);
    setRunning({ kind, rows: 0, share: 0 });
    await make(kind, signal).catch(() => setFailure({ kind, text: t('exports.files.failed') }));
    if (!signal.aborted) setRunning(null);
  }

  function cancel() {
    job.current?.abort();
    setRunning(null);
  }

  return { running, failure, start, cancel };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskFields } from '@domain/input/forms';
import { mergeEdit, openDraft, taskDraftSchema } from '@domain/input/taskDraft';
import type { Task } from '@domain/model/tasks';

import { useClient } from '../useClient';
import { useCalendar, useChildren, useTask } from '../useFamily';
import { useSchemaForm } from '../useSchemaForm';
import { useClosingAction } from './useClosingAction';
import { useRestoreTask } from './useRestoreTask';

/** `edited` is live, so that each command names the revision of the moment it is sent. */
export function useTaskEditor(edited: Task | undefined) {
  const { t } = useTranslation();
  const { server, newId } = useClient();
  const { today, weekStart } = useCalendar();
  const childIds = useChildren().map(({ id }) => id);
  const [opened] = useState(edited);
  const [draftId] = useState(() => newId());
  // A new task exists already if the answer to an earlier save was lost.
  const created = useTask(draftId);
  const task = edited ?? created;
  const setting = { task, childIds, today, weekStart };
  const form = useSchemaForm(taskDraftSchema(setting), openDraft(setting));
  const saving = useClosingAction();
  const archiving = useClosingAction();
  const { restore } = useRestoreTask();

  async function store(fields: TaskFields) {
    if (!task) return server.send('addToPlan', { tasks: [{ id: draftId, fields }], rewards: [] });
    const { id, revision, archived } = task;
    const outcome = await server.send('editTask', { id, revision, fields: mergeEdit(opened, fields, task) });
    if (!outcome.ok || !archived) return outcome;
    return server.send('archiveTask', { id, revision: revision + 1, archived: false });
  }

  return {
    form,
    setting,
    saving: saving.busy,
    archiving: archiving.busy,
    closed: saving.done || archiving.done,
    save: form.handleSubmit((fields) =>
      saving.closeAfter(store(fields), { text: t('plan.form.saved', { name: fields.title }) }),
    ),
    archive: ({ id, revision, title }: Task) =>
      archiving.closeAfter(server.send('archiveTask', { id, revision, archived: true }), {
        text: t('plan.archive.archived', { title }),
        action: { label: t('common.undo'), onPress: () => restore({ id, title, revision: revision + 1 }) },
      }),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { freshLook } from '@domain/freshLook';
import { changedFields } from '@domain/input/changedFields';
import { childFields, type ChildFields } from '@domain/input/forms';
import type { Child } from '@domain/model/family';

import { useClosingAction } from '../plan/useClosingAction';
import { useAction } from '../useAction';
import { useClient, useClientState } from '../useClient';
import { useChildren } from '../useFamily';
import { useSchemaForm } from '../useSchemaForm';

export function useChildEditor(child: Child | undefined) {
  const { t } = useTranslation();
  const { server, newId } = useClient();
  const offline = useClientState((state) => state.offline);
  const children = useChildren();
  const [opened] = useState(child);
  const [id] = useState(() => child?.id ?? newId());
  const [added, setAdded] = useState(false);
  const adding = useAction();
  const editing = useClosingAction();
  const exists = children.some((other) => other.id === id);
  const { name, icon, color, pictureView } = opened ?? {
    ...freshLook(children),
    name: '',
    pictureView: false,
  };
  const form = useSchemaForm(childFields, { name, icon, color, pictureView });
  const saving = adding.busy || editing.busy || (added && !offline);

  async function save(fields: ChildFields) {
    // A new child exists already if the answer to an earlier save was lost.
    const work = exists
      ? server.editChild(id, changedFields<ChildFields>(opened, fields))
      : server.send('addChild', { id, fields });
    if (opened) await editing.closeAfter(work, { text: t('plan.form.saved', { name: fields.name }) });
    else setAdded((await adding.run(work)).ok);
  }

  return {
    form,
    saving,
    closed: added || editing.done,
    /** Set once a new child has reached this device's copy, which the next screen reads. */
    addedId: added && exists ? id : null,
    save: form.handleSubmit(save),
  };
}

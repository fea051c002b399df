import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { ColorPicker } from '@/components/shared/ui/ColorPicker';
import { IconButton } from '@/components/shared/ui/IconButton';
import { PictureChoices } from '@/components/shared/ui/PictureChoices';
import { Sheet } from '@/components/shared/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useClient } from '@/hooks/useClient';
import { AccentProvider } from '@/hooks/useTheme';
import type { Child } from '@domain/model/family';
import { PICTURE_GROUPS } from '@domain/pictures';

type Look = Pick<Child, 'icon' | 'color'>;

/** A child's own choice of icon and colour, which needs no PIN. */
export function OwnLook({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { server } = useClient();
  const { run, busy } = useAction();
  const [draft, setDraft] = useState<Look | null>(null);
  const look = draft ?? { icon: child.icon, color: child.color };

  async function save() {
    const { ok } = await run(server.editChild(child.id, look));
    if (ok) setDraft(null);
  }

  return (
    <>
      <IconButton
        tier="secondary"
        icon="color-palette-outline"
        label={t('proud.changeLook')}
        onPress={() => setDraft(look)}
      />
      <AccentProvider color={look.color}>
        <Sheet
          open={draft !== null}
          onClose={() => setDraft(null)}
          title={t('proud.lookTitle')}
          footer={
            <Button size="large" icon="checkmark" label={t('common.save')} busy={busy} onPress={save} />
          }
        >
          <PictureChoices
            label={t('common.icon')}
            options={PICTURE_GROUPS.children}
            value={look.icon}
            onChange={(icon) => setDraft({ ...look, icon })}
          />
          <ColorPicker value={look.color} onChange={(color) => setDraft({ ...look, color })} />
        </Sheet>
      </AccentProvider>
    </>
  );
}

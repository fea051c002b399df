import { useState } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suggestPicture } from '@domain/pictureCues';
import type { PictureId } from '@domain/pictures';

/** A child who cannot read goes by the icon, so a new item's follows its title until a parent picks one. */
export function useSuggestedIcon(control: Control<{ title: string; icon: PictureId }>) {
  const { t } = useTranslation();
  const { value: icon, onChange } = useController({ control, name: 'icon' }).field;
  const { defaultValues: opened } = useFormState({ control });
  const [settled, setSettled] = useState(Boolean(opened?.title));

  return {
    icon,
    choose(chosen: PictureId) {
      setSettled(true);
      onChange(chosen);
    },
    suggestFor(title: string) {
      if (settled) return;
      const { cues, names, looseCues } = t('pictures', { returnObjects: true });
      const suggested = suggestPicture(title, [cues, names, looseCues]) ?? opened?.icon;
      if (suggested !== icon) onChange(suggested);
    },
  };
}

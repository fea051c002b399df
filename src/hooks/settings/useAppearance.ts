import { useClient } from '@/hooks/useClient';
import { useLanguage } from '@/hooks/useLanguage';
import { deviceLanguage } from '@/i18n/i18n';
import { usePreferences, type Preferences } from '@/stores/preferences';
import type { Language, PaletteId } from '@domain/looks';

import { useInstantEdit } from './useInstantEdit';

const chooseScheme = (scheme: Preferences['scheme']) => void usePreferences.setState({ scheme });
const isKept = (choice: Language | null) => usePreferences.getState().language === choice;

export function useAppearance() {
  const [family, edit] = useInstantEdit('family', useClient().server.editFamily);
  const { chosen, choose } = useLanguage();

  async function chooseLanguage(choice: Language | null) {
    await choose(choice);
    if (isKept(choice)) await edit({ language: choice ?? deviceLanguage() });
  }

  return {
    palette: family.palette,
    scheme: usePreferences((preferences) => preferences.scheme),
    language: chosen,
    choosePalette: (palette: PaletteId) => void edit({ palette }),
    chooseScheme,
    chooseLanguage,
  };
}

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/ui/Card';
import { Columns } from '@/components/shared/ui/Columns';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Segments } from '@/components/shared/ui/Segments';
import { useAppearance } from '@/hooks/settings/useAppearance';
import { LANGUAGES, type Language } from '@domain/looks';

import { PaletteChoice } from './PaletteChoice';

/** Each in its own words, so that anyone can find their way back. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  nl: 'Nederlands',
};

const SCHEMES = [
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
  { value: 'system', icon: 'contrast-outline' },
] as const;

export function AppearanceScreen() {
  const { t } = useTranslation();
  const { palette, scheme, language, choosePalette, chooseScheme, chooseLanguage } = useAppearance();
  return (
    <Page>
      <ScreenHeader title={t('settings.rows.appearance.label')} />
      <Columns
        left={
          <>
            <SectionTitle title={t('settings.appearance.here')} />
            <Card>
              <Segments
                label={t('settings.appearance.scheme')}
                options={SCHEMES.map((option) => ({
                  ...option,
                  label: t(`settings.appearance.schemes.${option.value}`),
                }))}
                value={scheme}
                onChange={chooseScheme}
              />
            </Card>
            <Card>
              <Segments<Language | null>
                label={t('settings.appearance.language')}
                hint={t('settings.appearance.languageHint')}
                options={[
                  { value: null, label: t('settings.appearance.deviceLanguage') },
                  ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
                ]}
                value={language}
                onChange={chooseLanguage}
              />
            </Card>
          </>
        }
        right={
          <>
            <SectionTitle title={t('settings.appearance.everywhere')} />
            <Card>
              <PaletteChoice value={palette} onChange={choosePalette} />
            </Card>
          </>
        }
      />
    </Page>
  );
}

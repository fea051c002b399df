import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/ui/Row';
import { Segments } from '@/components/shared/ui/Segments';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGES } from '@domain/looks';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: value.toUpperCase() }));

export function LanguageSwitch() {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  return (
    <Row justify="center">
      <Segments
        label={t('auth.language')}
        hideLabel
        fill={false}
        options={OPTIONS}
        value={language}
        onChange={choose}
      />
    </Row>
  );
}

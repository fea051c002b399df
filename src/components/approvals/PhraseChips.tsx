import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Chip } from '@/components/shared/ui/Chip';
import { Row } from '@/components/shared/ui/Row';
import { phrasesFor, type Phrase } from '@domain/praise';

type Props = {
  seed: string;
  count: number;
  value: Phrase | null;
  onChange: (chosen: { phrase: Phrase | null }) => void;
  disabled: boolean;
  style?: ViewStyle;
};

/** Choose one phrase of praise, or tap it again for none. */
export function PhraseChips({ seed, count, value, onChange, disabled, style }: Props) {
  const { t } = useTranslation();
  const offered = phrasesFor(seed, count);
  const shown = value && !offered.includes(value) ? [value] : offered;
  return (
    <Row role="group" aria-label={t('praise.ideas')} gap="xs" wrap style={style}>
      {shown.map((phrase) => (
        <Chip
          key={phrase}
          fill
          label={t(`praise.phrases.${phrase}`)}
          selected={phrase === value}
          disabled={disabled}
          onPress={() => onChange({ phrase: phrase === value ? null : phrase })}
        />
      ))}
    </Row>
  );
}

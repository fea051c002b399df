import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/ui/Chip';
import { Field } from '@/components/shared/ui/Field';
import { Row } from '@/components/shared/ui/Row';
import { phrasesFor } from '@domain/praise';

const SHOWN = 3;

type Props = { seed: string; onChoose: (words: string) => void };

export function PhraseIdeas({ seed, onChoose }: Props) {
  const { t } = useTranslation();
  const [round, setRound] = useState(0);
  const ideas = phrasesFor(seed, SHOWN, round).map((phrase) => t(`praise.phrases.${phrase}`));
  return (
    <Field label={t('praise.ideas')}>
      <Row role="group" aria-label={t('praise.ideas')} gap="xs" wrap>
        {ideas.map((words) => (
          <Chip key={words} label={words} fill onPress={() => onChoose(words)} />
        ))}
        <Chip fill icon="shuffle" label={t('praise.otherIdeas')} onPress={() => setRound(round + 1)} />
      </Row>
    </Field>
  );
}

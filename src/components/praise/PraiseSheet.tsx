import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildChoice } from '@/components/family/ChildChoice';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { Segments } from '@/components/shared/ui/Segments';
import { Sheet } from '@/components/shared/ui/Sheet';
import type { PraiseForm } from '@/hooks/praise/usePraiseForm';
import { useToday } from '@/hooks/useFamily';
import { useFormat } from '@/i18n/useFormat';
import { withSentence } from '@domain/praise';

import { PhraseIdeas } from './PhraseIdeas';

const BONUSES = [0, 1, 2, 5, 10];

export function PraiseSheet({ form: { control }, isOpen, close, send, busy, error }: PraiseForm) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { field: child } = useController({ control, name: 'childId' });
  const { field: note } = useController({ control, name: 'note' });
  const { field: points } = useController({ control, name: 'points' });
  return (
    <Sheet
      open={isOpen}
      onClose={close}
      title={t('praise.title')}
      detail={t('praise.detail')}
      footer={
        <>
          <FieldError text={error} />
          <Button size="large" icon="heart" label={t('praise.send')} busy={busy} onPress={send} />
        </>
      }
    >
      <ChildChoice label={t('praise.who')} value={child.value} onChange={child.onChange} />
      <PhraseIdeas
        seed={today + child.value}
        onChoose={(words) => note.onChange(withSentence(note.value, words))}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('praise.words')}
        placeholder={t('praise.wordsPlaceholder')}
        multiline
      />
      <Segments
        label={t('praise.bonus')}
        options={BONUSES.map((value) => ({
          value,
          label: value > 0 ? format.signed(value) : t('praise.noBonus'),
        }))}
        value={points.value}
        onChange={points.onChange}
      />
    </Sheet>
  );
}

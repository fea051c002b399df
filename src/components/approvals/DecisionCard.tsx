import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/shared/ui/Button';
import { FieldError } from '@/components/shared/ui/Field';
import { IconButton } from '@/components/shared/ui/IconButton';
import { ItemRow } from '@/components/shared/ui/ItemRow';
import { Row } from '@/components/shared/ui/Row';
import { TextField } from '@/components/shared/ui/TextField';
import type { Draft } from '@/hooks/approvals/drafts';
import type { Decisions } from '@/hooks/approvals/useDecisions';
import type { WaitingItem } from '@/hooks/approvals/waitingItems';
import { useFailureText } from '@/hooks/useFailure';
import { useProblemText } from '@/hooks/useSchemaForm';
import { space } from '@/theme';
import { note } from '@domain/input/fields';
import { LENGTHS } from '@domain/limits';

import { PhraseChips } from './PhraseChips';

type Props = Decisions & {
  item: WaitingItem;
  title: string;
  detail: string;
  /** The toast for each answer. */
  news: { approved: string; rejected: string };
  children?: ReactNode;
};

export function DecisionCard({ item, title, detail, news, drafts, decide, children }: Props) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const problemText = useProblemText();
  const { id } = item.row;
  const { phrase, text, isWriting, refusal } = useStore(drafts.store, (all) => drafts.read(id, all));
  const change = (changed: Partial<Draft>) => drafts.change(id, changed);
  const names = { title, name: item.child.name };
  const offersPraise = item.kind === 'task';
  const chips = { seed: id, value: phrase, disabled: text.trim() !== '', onChange: change };

  return (
    <ItemRow
      picture={item.row.icon}
      title={title}
      detail={detail}
      right={
        <IconButton
          tier={isWriting ? 'secondary' : 'ghost'}
          icon="create-outline"
          label={t('approvals.addNote', names)}
          // A note that will be sent stays in sight.
          onPress={() => change({ isWriting: !isWriting || text !== '' })}
        />
      }
    >
      {children}
      {isWriting && offersPraise ? <PhraseChips {...chips} count={4} /> : null}
      {isWriting ? (
        <TextField
          key={id}
          label={t('approvals.note', names)}
          hint={t('approvals.noteHint', { max: LENGTHS.note })}
          error={problemText(note.safeParse(text).error?.issues[0])}
          enterKeyHint="done"
          value={text}
          onChangeText={(typed) => change({ text: typed, phrase: null })}
        />
      ) : null}
      <FieldError text={refusal ? failureText(refusal) : undefined} />
      <Row gap="xs" wrap>
        {!isWriting && offersPraise ? <PhraseChips {...chips} count={1} style={styles.phrase} /> : null}
        <Row gap="xs" style={styles.answers}>
          <Button
            tier="outline"
            label={t('approvals.reject')}
            spokenLabel={t('approvals.rejectItem', names)}
            onPress={() => void decide([item], false, news.rejected)}
            style={styles.answer}
          />
          <Button
            label={t('approvals.approve')}
            spokenLabel={t('approvals.approveItem', names)}
            onPress={() => void decide([item], true, news.approved)}
            style={styles.answer}
          />
        </Row>
      </Row>
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  // One width for any phrase, so that the buttons line up from card to card.
  phrase: { flexGrow: 1, flexBasis: 156 },
  answers: { flexGrow: 1, flexShrink: 1 },
  answer: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});

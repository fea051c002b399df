import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ChildChoice } from '@/components/family/ChildChoice';
import { List } from '@/components/shared/ui/List';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useLedger } from '@/hooks/history/useLedger';
import { useChildren, useFamily } from '@/hooks/useFamily';
import { space } from '@/theme';

import { DeclinedRequests } from './DeclinedRequests';
import { LedgerEnd } from './LedgerEnd';
import { LedgerRow } from './LedgerRow';
import { UndoQuestion, type Undoing } from './UndoQuestion';

/** `above` scrolls with the rows. */
export function Ledger({ above, contentStyle }: { above?: ReactNode; contentStyle: ViewStyle }) {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const hasSiblings = useChildren().length > 1;
  const ledger = useLedger();
  const { entries, reversed, childId } = ledger;
  const [undoing, setUndoing] = useState<Undoing | null>(null);
  return (
    <>
      <List
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <LedgerRow
            entry={item}
            above={entries?.[index - 1]?.createdAt}
            timeZone={timeZone}
            reversed={reversed.has(item.id)}
            onUndo={setUndoing}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {above}
            <SectionTitle title={t('history.ledger.title')} />
            {hasSiblings ? (
              <ChildChoice
                everyone
                hideLabel
                label={t('history.ledger.whose')}
                value={childId}
                onChange={ledger.chooseChild}
              />
            ) : null}
            <DeclinedRequests childId={childId} />
          </View>
        }
        ListFooterComponent={<LedgerEnd {...ledger} />}
        onEndReached={ledger.loadMore}
        onEndReachedThreshold={1}
        contentContainerStyle={contentStyle}
      />
      {undoing ? <UndoQuestion {...undoing} onClose={() => setUndoing(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, paddingBottom: space.xs } });

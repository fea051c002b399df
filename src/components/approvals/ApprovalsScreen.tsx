import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/shared/ui/EmptyState';
import { List } from '@/components/shared/ui/List';
import { Page } from '@/components/shared/ui/Page';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { useDecisions, type Decisions } from '@/hooks/approvals/useDecisions';
import { selectLines, type Line } from '@/hooks/approvals/waitingItems';
import { useClientState } from '@/hooks/useClient';
import { useTapGuard } from '@/hooks/useTapGuard';
import { AccentProvider } from '@/hooks/useTheme';
import { useWide } from '@/hooks/useWide';
import { space } from '@/theme';

import { ApprovalsHeader } from './ApprovalsHeader';
import { ReportCard } from './ReportCard';
import { RequestCard } from './RequestCard';

const GUTTER = space.sm / 2;

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const lines = useClientState(selectLines);
  const { rest, guardStyle } = useTapGuard();
  const decisions = useDecisions(rest);
  const columns = useWide() ? 2 : 1;
  return (
    <Page
      list={(content) => (
        <List
          data={lines}
          keyExtractor={(line) => (line.kind === 'heading' ? line.child.id : line.row.id)}
          getItemType={(line) => line.kind}
          renderItem={({ item }) => (
            <View style={[styles.cell, guardStyle]}>
              <ListLine line={item} {...decisions} />
            </View>
          )}
          numColumns={columns}
          overrideItemLayout={(layout, line) => {
            layout.span = line.kind === 'heading' ? columns : 1;
          }}
          ListHeaderComponent={<ApprovalsHeader decide={decisions.decide} />}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={
            <EmptyState
              picture="sparkles"
              title={t('approvals.allClear')}
              text={t('approvals.allClearText')}
            />
          }
          contentContainerStyle={{
            ...content,
            paddingHorizontal: Number(content.paddingHorizontal) - GUTTER,
          }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    />
  );
}

const ListLine = memo(function ListLine({ line, ...decisions }: Decisions & { line: Line }) {
  if (line.kind === 'task') return <ReportCard item={line} {...decisions} />;
  if (line.kind === 'reward') return <RequestCard item={line} {...decisions} />;
  return (
    <AccentProvider color={line.child.color}>
      <SectionTitle title={line.child.name} picture={line.child.icon} />
    </AccentProvider>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  cell: { paddingHorizontal: GUTTER, paddingTop: space.sm },
});

import { ScrollView, StyleSheet } from 'react-native';

import { ParentTile } from '@/components/picker/ParentTile';
import { PickerHeading } from '@/components/picker/PickerHeading';
import { FinchMark } from '@/components/shared/ui/FinchMark';
import { Page } from '@/components/shared/ui/Page';
import { Row } from '@/components/shared/ui/Row';
import { QueueNotices } from '@/components/today/QueueNotices';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { space } from '@/theme';
import type { Child } from '@domain/model/family';

import { BoardColumn } from './BoardColumn';

const COLUMNS_IN_VIEW = 4;

/** The picker on a kitchen tablet: everyone's day side by side. */
export function FamilyBoard({ offered }: { offered: Child[] }) {
  const drawn = useScreenfuls(offered, COLUMNS_IN_VIEW);
  return (
    <Page width="full" scroll={false}>
      <Row gap="md" style={styles.top}>
        <FinchMark size={64} />
        <PickerHeading />
        <ParentTile shape="flat" />
      </Row>
      <QueueNotices />
      <ScrollView horizontal style={styles.board} contentContainerStyle={styles.columns}>
        {drawn.map((child) => (
          <BoardColumn key={child.id} child={child} />
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.xs },
  // To the edges of the page, so that cards slide out of sight rather than being cut at its margin.
  board: { flex: 1, marginHorizontal: -space.md, marginBottom: -space.xl },
  columns: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.sm },
});

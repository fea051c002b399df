import { useWindowDimensions } from 'react-native';

import { FamilyBoard } from '@/components/board/FamilyBoard';
import { NoChildren } from '@/components/family/NoChildren';
import { Grid } from '@/components/shared/ui/Grid';
import { Page } from '@/components/shared/ui/Page';
import { QueueNotices } from '@/components/today/QueueNotices';
import { useOfferedChildren } from '@/hooks/picker/useOfferedChildren';
import { useWide } from '@/hooks/useWide';

import { ChildTile } from './ChildTile';
import { UnlessSkipped } from './OwnDeviceStart';
import { ParentTile } from './ParentTile';
import { PickerHeading } from './PickerHeading';

/** A phone on its side is wide too, but would show a card or two under the board's heading. */
const BOARD_HEIGHT = 480;

export function PickerScreen() {
  return (
    <UnlessSkipped>
      <Picker />
    </UnlessSkipped>
  );
}

function Picker() {
  const offered = useOfferedChildren();
  const wide = useWide();
  const tall = useWindowDimensions().height >= BOARD_HEIGHT;
  if (wide && tall && offered.length > 0) return <FamilyBoard offered={offered} />;

  return (
    <Page centered width="narrow">
      <PickerHeading center />
      <QueueNotices />
      {offered.length > 0 ? (
        <Grid columns={2} minCellWidth={110}>
          {offered.map((child) => (
            <ChildTile key={child.id} child={child} shape="upright" />
          ))}
          <ParentTile shape="upright" />
        </Grid>
      ) : (
        <>
          <NoChildren href="/parent/children/new?first=1" />
          <ParentTile shape="flat" />
        </>
      )}
    </Page>
  );
}

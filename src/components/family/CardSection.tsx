import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/shared/ui/Grid';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { space } from '@/theme';
import type { PictureId } from '@domain/pictures';

type Props = {
  title: string;
  /** Beside the title, in picture view. */
  picture: PictureId;
  pictureView: boolean;
  /** Keeps a phone's layout on a tablet, for a column of the family board. */
  narrow?: boolean;
  children: ReactNode;
};

/** A titled group of a child's cards: rows, or pictures two abreast. */
export function CardSection({ title, picture, pictureView, narrow, children }: Props) {
  const columns = pictureView ? 2 : 1;
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionTitle title={title} picture={pictureView ? picture : undefined} />
      <Grid columns={columns} wideColumns={narrow ? columns : 2 * columns} minCellWidth={110}>
        {children}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });

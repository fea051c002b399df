import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { roomForTitle } from '@/typography';
import type { PictureId } from '@domain/pictures';

type Props = { picture: PictureId; text: string; detail: string | null; children: ReactNode };

const ROOM_FOR_NOTE = 150;

/** A picture and a few words for a child, with something at the end of the line. */
export function Message({ picture, text, detail, children }: Props) {
  return (
    <Row wrap justify="flex-end">
      <Picture id={picture} size={40} />
      <View style={[styles.words, { flexBasis: Math.min(roomForTitle(text), ROOM_FOR_NOTE) }]}>
        <Text variant="strong">{text}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, gap: 2 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/shared/ui/Card';
import { Icon, type IconName } from '@/components/shared/ui/Icon';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Picture } from '@/components/shared/ui/Picture';
import { Tappable } from '@/components/shared/ui/Tappable';
import { Text } from '@/components/shared/ui/Text';
import { useSpeech } from '@/hooks/useSpeech';
import { radius, space } from '@/theme';
import type { PictureId } from '@domain/pictures';

import { Stars } from './Stars';

type Props = {
  picture: PictureId;
  title: string;
  points: number;
  detail?: ReactNode;
  /** Read aloud after the title. */
  spoken?: (string | null | undefined)[];
  /** Takes something back. It is small, and far from where the main button was. */
  corner?: { label: string; icon: IconName; onPress: () => void; busy?: boolean } | null;
  style?: ViewStyle;
  children: ReactNode;
};

/** A task or reward for a child who cannot read: a tap on the picture says its name. */
export function PictureCard({ picture, title, points, detail, spoken = [], corner, style, children }: Props) {
  const { t } = useTranslation();
  const say = useSpeech();
  return (
    <Card label={title} style={[styles.card, style]}>
      <Tappable
        aria-label={t('today.readAloud', { text: title })}
        onPress={() => say(title, ...spoken)}
        style={styles.face}
      >
        <Picture id={picture} size={96} />
        <Text variant="strong" center>
          {title}
        </Text>
        <View style={styles.speaker}>
          <Icon name="volume-high-outline" color="accent" size={24} />
        </View>
      </Tappable>
      <View style={styles.facts}>
        {points > 0 ? <Stars count={points} /> : null}
        {detail ? (
          <Text variant="detail" center>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {corner ? <IconButton {...corner} tier="ghost" style={styles.corner} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xs, padding: space.sm },
  face: { alignItems: 'center', gap: space.xs, paddingTop: space.md, borderRadius: radius.md },
  speaker: { position: 'absolute', top: 0, right: 0 },
  corner: { position: 'absolute', top: 0, left: 0 },
  facts: { flexGrow: 1, alignItems: 'center', marginTop: -space.xs },
});

import type { PictureId } from '@domain/pictures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Picture } from './Picture';
import { Text } from './Text';

type Props = { picture: PictureId; title: string; text?: string; action?: ButtonProps; children?: ReactNode };

export function EmptyState({ picture, title, text, action, children }: Props) {
  return (
    <View style={styles.frame}>
      <Picture id={picture} frame="avatar" size={104} />
      <Text variant="heading" center>
        {title}
      </Text>
      {text ? (
        <Text color="muted" center>
          {text}
        </Text>
      ) : null}
      {action ? <Button size="large" style={styles.action} {...action} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});

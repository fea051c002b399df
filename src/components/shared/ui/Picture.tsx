import type { PictureId } from '@domain/pictures';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { PICTURE_FILES } from '../pictureFiles';
import { BundledImage } from './BundledImage';

type Props = {
  id: PictureId;
  /** The outer side, frame included. */
  size?: number;
  frame?: 'plain' | 'tile' | 'avatar';
  /** Without a label, screen readers pass over the picture. */
  label?: string;
};

export const Picture = memo(function Picture({ id, size = 52, frame = 'plain', label }: Props) {
  const styles = useStyles();
  const side = frame === 'plain' ? size : Math.round(size * 0.7);
  const image = <BundledImage file={PICTURE_FILES[id]} side={side} label={label} />;
  if (frame === 'plain') return image;
  const borderRadius = size * (frame === 'avatar' ? 0.5 : 0.3);
  return <View style={[styles.frame, { width: size, height: size, borderRadius }]}>{image}</View>;
});

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
}));

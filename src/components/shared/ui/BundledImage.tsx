import { Image } from 'expo-image';

export type BundledImageProps = {
  file: number;
  side: number;
  /** Without a label, screen readers pass over the image. */
  label?: string;
};

export function BundledImage({ file, side, label = '' }: BundledImageProps) {
  return (
    <Image
      source={file}
      style={{ width: side, height: side }}
      accessible={label !== ''}
      accessibilityLabel={label}
    />
  );
}

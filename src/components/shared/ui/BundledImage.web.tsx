import { Asset } from 'expo-asset';
import { weakMapMemoize } from 'reselect';
import type { BundledImageProps } from './BundledImage';

const addressOf = weakMapMemoize((file: number) => Asset.fromModule(file).uri);

/** A browser needs none of expo-image's layers, and a screen has dozens of these. */
export function BundledImage({ file, side, label = '' }: BundledImageProps) {
  return (
    <img
      loading="lazy"
      src={addressOf(file)}
      alt={label}
      width={side}
      height={side}
      draggable={false}
      style={{ flex: 'none' }}
    />
  );
}

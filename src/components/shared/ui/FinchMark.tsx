import { Image } from 'expo-image';

const FINCH: number = require('../../../../assets/finch.webp');

export function FinchMark({ size = 128 }: { size?: number }) {
  return (
    <Image
      source={FINCH}
      style={{ width: size, height: size }}
      accessibilityLabel=""
      loading="eager"
      draggable={false}
    />
  );
}

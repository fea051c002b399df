import { BundledImage } from './BundledImage';

const FINCH: number = require('../../../../assets/finch.webp');

export function FinchMark({ size = 128 }: { size?: number }) {
  return <BundledImage file={FINCH} side={size} />;
}

import { Tappable } from './Tappable';
import type { TickBaseProps } from './TickBase';

/** The bouncy checkbox insists on the native animation driver, which browsers lack. */
export function TickBase({ iconComponent, textComponent, style, ...rest }: TickBaseProps) {
  return (
    <Tappable {...rest} style={[{ flexDirection: 'row', alignItems: 'center' }, style]}>
      {iconComponent}
      {textComponent}
    </Tappable>
  );
}

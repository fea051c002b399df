import { CHILD_COLORS } from './looks';
import type { Child } from './model/family';
import { PICTURE_GROUPS } from './pictures';

type Look = Pick<Child, 'icon' | 'color'>;

/** An icon and a colour that no sibling has. */
export function freshLook(siblings: Look[]): Look {
  const icons = PICTURE_GROUPS.children;
  const icon = icons.find((id) => siblings.every((sibling) => sibling.icon !== id));
  const color = CHILD_COLORS.find(({ value }) => siblings.every((sibling) => sibling.color !== value));
  return { icon: icon ?? icons[0], color: (color ?? CHILD_COLORS[0]).value };
}

import { act, render } from '@testing-library/react-native';
import { SheetHost } from '@/components/shared/ui/SheetHost';
import { UiRoot } from '@/components/shared/ui/UiRoot';
import '@/i18n/i18n';

export const KitFrame = ({ children }) => (
  <UiRoot>
    <SheetHost>{children}</SheetHost>
  </UiRoot>
);

/** Parts of the kit, without the app around them. */
export async function show(element) {
  render(element, { wrapper: KitFrame });
  await act(async () => {});
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FILES } from '@/typography';
import { ConfettiHost } from './Confetti';
import { keepFocus } from './keepFocus';
import { useSheetOpen } from './layers';
import { ToastHost } from './ToastHost';

const SWAPPED_FONTS = Object.fromEntries(
  Object.entries(FONT_FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

export function UiRoot({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const sheetOpen = useSheetOpen();
  useFonts({ ...SWAPPED_FONTS, ...Ionicons.font });

  useEffect(() => keepFocus(), []);

  useEffect(() => {
    document
      .querySelectorAll('meta[name="theme-color"]')
      .forEach((meta) => meta.setAttribute('content', colors.page));
  }, [colors.page]);

  return (
    <>
      {/* The scroll margin keeps a focused control from stopping under the floating tab bar. */}
      <style>{`
        :root, :root body { color-scheme: ${scheme}; background: ${colors.page}; }
        :where(:focus-visible) { outline: 2px solid ${colors.text}; outline-offset: 2px; }
        main:focus-visible { outline: none; }
        :where(input, textarea, [tabindex]) { scroll-margin: 16px 0 96px; }
      `}</style>
      {children}
      {/* An open sheet traps the focus, so it hosts these itself. */}
      {sheetOpen ? null : (
        <>
          <ConfettiHost />
          <ToastHost />
        </>
      )}
    </>
  );
}

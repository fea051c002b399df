import Ionicons from '@expo/vector-icons/Ionicons';
import { Asset } from 'expo-asset';
import { useEffect, type ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FILES } from '@/typography';
import { ConfettiHost } from './Confetti';
import { keepFocus } from './keepFocus';
import { useSheetOpen } from './layers';
import { ToastHost } from './ToastHost';

// Declared in CSS, because expo-font would fetch and poll for each one while the first screen is drawn.
const fontFaces = (files: Record<string, string | number>, display: 'swap' | 'block') =>
  Object.entries(files)
    .map(
      ([name, file]) =>
        `@font-face { font-family: ${name}; src: url("${Asset.fromModule(file).uri}"); font-display: ${display}; }`,
    )
    .join('');

export function UiRoot({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const sheetOpen = useSheetOpen();

  useEffect(() => keepFocus(), []);

  useEffect(() => {
    document
      .querySelectorAll('meta[name="theme-color"]')
      .forEach((meta) => meta.setAttribute('content', colors.page));
  }, [colors.page]);

  return (
    <>
      <style>{fontFaces(FONT_FILES, 'swap') + fontFaces(Ionicons.font, 'block')}</style>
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

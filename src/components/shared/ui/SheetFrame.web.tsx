import { useCallback, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/hooks/useTheme';
import { useWide } from '@/hooks/useWide';
import { maxWidth, radius, space } from '@/theme';
import { ConfettiHost } from './Confetti';
import { useSheetLayer } from './layers';
import { MotionView, useMotion } from './motion';
import type { SheetFrameProps } from './SheetFrame';
import { ToastHost } from './ToastHost';

const ROOM_FOR_TOAST = 72;

export function SheetFrame({ shown, title, onClose, header, footer, children }: SheetFrameProps) {
  // A hidden Modal drops its children. These live in an element of their own, which outlasts it.
  const [content] = useState(() =>
    Object.assign(document.createElement('div'), { style: 'display: contents' }),
  );
  return (
    <>
      {shown ? <Dialog title={title} onClose={onClose} content={content} /> : null}
      {createPortal(
        <>
          {header}
          <ScrollView tabIndex={0} style={{ outlineOffset: -2 }}>
            {children}
          </ScrollView>
          {footer}
        </>,
        content,
      )}
    </>
  );
}

type DialogProps = Pick<SheetFrameProps, 'title' | 'onClose'> & { content: Node };

function Dialog({ title, onClose, content }: DialogProps) {
  const hold = useCallback((holder: HTMLElement | null) => holder?.append(content), [content]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const rise = useMotion('rise');
  const topmost = useSheetLayer();
  // Modal notes the opener too late to give the focus back when a field inside has autoFocus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return (
    <Modal transparent aria-label={title} aria-hidden={!topmost} onRequestClose={onClose}>
      <View style={[styles.scrim, wide && styles.centered]}>
        {/* A plain element, so that the focus trap passes over it. Keyboards have Escape. */}
        <div onClick={() => onClose()} style={{ position: 'absolute', inset: 0 }} />
        <MotionView style={[styles.panel, wide ? styles.floating : { paddingBottom: insets.bottom }, rise]}>
          <div ref={hold} style={{ display: 'contents' }} />
        </MotionView>
      </View>
      {topmost ? (
        <>
          <ConfettiHost />
          <ToastHost />
        </>
      ) : null}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: ROOM_FOR_TOAST,
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center', paddingBottom: ROOM_FOR_TOAST },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: maxWidth.narrow,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  floating: { borderRadius: radius.xl },
}));

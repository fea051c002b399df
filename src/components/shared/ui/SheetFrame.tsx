import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { makeStyles, ThemeContext, useTheme } from '@/hooks/useTheme';
import { maxWidth, radius, space, target } from '@/theme';
import { Covered } from './covered';
import { InSheetContext, useSheetLayer } from './layers';

export type SheetFrameProps = {
  shown: boolean;
  title: string;
  onClose: () => void;
  holdsStill?: boolean;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

export function SheetFrame({ shown, title, onClose, holdsStill, header, footer, children }: SheetFrameProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);
  const topmost = useSheetLayer(shown);
  const [swipes, setSwipes] = useState(0);
  useBackButton(topmost, onClose);

  // Runs again after a swipe, which brings the sheet back if its owner chose to keep it open.
  useEffect(() => {
    sheet.current?.present();
  }, [swipes]);

  useLayoutEffect(() => {
    const modal = sheet.current;
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    Keyboard.dismiss();
  }, [shown]);

  function onDismiss() {
    // Also called once the sheet has slid away after its owner closed it.
    if (!sheet.current) return;
    onClose();
    setSwipes((count) => count + 1);
  }

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onDismiss}
      stackBehavior="push"
      topInset={insets.top + target.regular}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enableContentPanningGesture={!holdsStill}
      accessible={false}
      accessibilityLabel={null}
      backdropComponent={shown ? Backdrop : undefined}
      containerStyle={!shown && { opacity: 0, transform: [{ translateX: width }] }}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - maxWidth.narrow) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeContext value={theme}>
          <InSheetContext value>
            <View
              role="dialog"
              aria-label={title}
              aria-hidden={!topmost}
              onAccessibilityEscape={onClose}
              style={{ paddingBottom: insets.bottom }}
            >
              {header}
              <Covered value={!shown}>{children}</Covered>
              {footer}
            </View>
          </InSheetContext>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own three announce themselves to screen readers, in English.
function Backdrop({ style, ...rest }: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...rest}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, useStyles().scrim]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
}));

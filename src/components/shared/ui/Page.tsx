import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, use, useEffect, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { maxWidth, space } from '@/theme';
import { useLayers } from './layers';
import { ListRest } from './ListRest';
import { useInFront } from './useInFront';

/** What every page shows above its content, such as the offline banner. */
export const PageNotice = createContext<ReactNode>(null);

/** A browser would let the Tab key into a tab that lies behind another. */
const OUT_OF_REACH: object = { inert: true };

type Props = {
  children?: ReactNode;
  /** In place of children: a list that scrolls itself, given its `contentContainerStyle`. */
  list?: (contentStyle: ViewStyle) => ReactNode;
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  width?: keyof typeof maxWidth;
  /** Centres short content vertically. */
  centered?: boolean;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
};

export function Page({ children, list, scroll = true, scrollRef, width = 'wide', centered, footer }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const notice = use(PageNotice);
  const inFront = useInFront();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomEdge = use(BottomTabBarHeightContext) ?? insets.bottom;
  const bottomClearance = footer ? footerHeight : bottomEdge;

  useEffect(() => {
    if (inFront) useLayers.setState({ bottomClearance });
  }, [inFront, bottomClearance]);

  // Padding rather than a maximum width, so that the margins of a wide screen scroll too.
  const marginFor = (widest: number) =>
    Math.max(space.md + Math.max(insets.left, insets.right), (window.width - widest) / 2);
  const paddingHorizontal = marginFor(maxWidth[width]);
  const padding = {
    paddingHorizontal,
    paddingTop: space.md,
    paddingBottom: space.xl + (footer ? 0 : bottomEdge),
  };
  const content = [styles.content, centered && styles.centered, padding];
  const body = scroll ? (
    <ScrollView ref={scrollRef} contentContainerStyle={content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  ) : (
    <View style={[content, styles.fill]}>{children}</View>
  );

  return (
    <LinearGradient colors={[colors.page, colors.pageEnd]} style={styles.fill}>
      <KeyboardAvoidingView
        {...(!inFront && OUT_OF_REACH)}
        role="main"
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that may go under it.
        keyboardVerticalOffset={footer ? -bottomEdge : 0}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {inFront && notice ? <View style={{ paddingHorizontal }}>{notice}</View> : null}
        {list ? <ListRest>{list(padding)}</ListRest> : body}
        {footer ? (
          <View
            style={[
              styles.footer,
              { paddingHorizontal: marginFor(maxWidth.narrow), paddingBottom: bottomEdge + space.md },
            ]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm },
  centered: { justifyContent: 'center' },
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.pageEnd,
  },
}));

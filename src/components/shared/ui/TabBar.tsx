import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { maxWidth, radius, space, target } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePageTitle } from './usePageTitle';

type TabLook = { label: string; icon: IconName; badge?: number };

type Props = BottomTabBarProps & {
  /** In the order shown; `name` is the route's. */
  tabs: readonly (TabLook & { name: string })[];
};

/** VoiceOver knows neither "tablist" nor "tab", only this trait, which a `role` would override. */
const TAB_LIST: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ tabs, state, navigation, insets }: Props) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const current = tabs.find(({ name }) => name === state.routes[state.index]?.name);
  usePageTitle(current?.label);
  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View style={styles.ground} />
      <View {...TAB_LIST} collapsable={false} style={styles.bar}>
        {tabs.map(({ name, ...look }) => (
          <Tab
            key={name}
            {...look}
            selected={current?.name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({
  label,
  icon,
  badge,
  selected,
  onPress,
}: TabLook & { selected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? t('common.tabWithBadge', { label, badge }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} size={22} color={ink} />
        {badge ? (
          <Text variant="caption" color="onAccent" bold center maxFontSizeMultiplier={1} style={styles.badge}>
            {badge > 99 ? '99+' : badge}
          </Text>
        ) : null}
      </View>
      <Text
        variant="caption"
        color={ink}
        bold={selected}
        center
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  // Rows fade out behind the bar, rather than showing a sliver below it.
  ground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    top: '60%',
    backgroundColor: colors.pageEnd,
    boxShadow: `0 0 20px 16px ${colors.pageEnd}`,
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: maxWidth.narrow,
    paddingHorizontal: 4,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  // Each tab starts from the width of its label, so a long word borrows room from a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: target.regular,
    paddingVertical: 9,
    borderRadius: radius.md,
  },
  pill: {
    width: 48,
    maxWidth: '100%',
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accentTint },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    paddingHorizontal: 4,
    lineHeight: 18,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
}));

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/hooks/useTheme';
import { dismissToast, useToasts, type Toast } from '@/stores/toasts';
import { inkOf, maxWidth, radius, space } from '@/theme';
import { Button } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { useLayers } from './layers';
import { MotionView, useMotion } from './motion';
import { Text } from './Text';

const GLANCE_MS = 4000;
const READ_AND_ACT_MS = 8000;

/** Sits above the tab bar and a pinned footer, or at the top while a sheet or the keyboard has the bottom. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToasts((state) => state.toast);
  const { sheets, keyboard, bottomClearance } = useLayers();
  const edge =
    keyboard || sheets.length > 0 ? { top: insets.top + space.sm } : { bottom: bottomClearance + space.sm };
  return (
    <View role="status" style={[styles.host, edge]}>
      {toast ? <ToastCard key={toast.id} {...toast} /> : null}
    </View>
  );
}

function ToastCard({ id, text, tone, action }: Toast) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rise = useMotion('rise');
  const [focused, setFocused] = useState(false);
  const lasts = tone === 'success' && !action ? GLANCE_MS : READ_AND_ACT_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  useEffect(() => {
    if (focused) return;
    const timer = setTimeout(() => dismissToast(id), lasts);
    return () => clearTimeout(timer);
  }, [id, lasts, focused]);

  function act() {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <MotionView
      style={[styles.toast, rise]}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    >
      <Icon name={TONE_ICONS[tone]} color={inkOf(tone)} />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      {action ? <Button tier="ghost" label={action.label} onPress={act} style={styles.action} /> : null}
      <IconButton tier="ghost" icon="close" label={t('common.dismiss')} onPress={() => dismissToast(id)} />
    </MotionView>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: maxWidth.narrow,
    paddingLeft: space.md,
    paddingVertical: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
  action: { maxWidth: '40%', paddingRight: 0 },
}));

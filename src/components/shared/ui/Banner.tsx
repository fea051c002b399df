import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { inkOf, radius, space, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, TONE_ICONS, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  text?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  title,
  text,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} color={inkOf(tone)} />
      <View style={styles.words}>
        <Text variant="label" bold color={inkOf(tone)}>
          {title}
        </Text>
        {text ? (
          <Text variant="detail" color="text">
            {text}
          </Text>
        ) : null}
        {action ? <Button tier="outline" style={styles.action} {...action} /> : null}
      </View>
      {onDismiss ? (
        <IconButton
          tier="ghost"
          icon="close"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
  dismiss: { margin: -space.sm, marginLeft: 0 },
});

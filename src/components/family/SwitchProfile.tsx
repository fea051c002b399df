import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/shared/ui/Icon';
import { Picture } from '@/components/shared/ui/Picture';
import { Tappable } from '@/components/shared/ui/Tappable';
import { makeStyles } from '@/hooks/useTheme';
import { radius } from '@/theme';
import type { PictureId } from '@domain/pictures';

/** A child's own face, which leads back to the picker. */
export function SwitchProfile({ icon }: { icon: PictureId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={t('today.switchProfile')}
      onPress={() => router.dismissTo('/')}
      style={styles.button}
    >
      <Picture id={icon} frame="avatar" size={56} />
      <View style={styles.badge}>
        <Icon name="swap-horizontal" size={13} color="accent" />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -1,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.card,
  },
}));

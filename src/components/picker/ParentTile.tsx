import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/shared/ui/Icon';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import { Text } from '@/components/shared/ui/Text';
import { usePinLock } from '@/hooks/pin/usePinLock';
import { useClientState } from '@/hooks/useClient';
import { makeStyles } from '@/hooks/useTheme';
import { selectWaiting } from '@/stores/selectors';
import { radius } from '@/theme';

import { FACE_SIZES, Tile, type TileShape } from './Tile';

export function ParentTile({ shape }: { shape: TileShape }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useClientState((state) => selectWaiting(state).count);
  const lock = usePinLock();
  const locked = lock.seconds > 0;
  const waiting = count > 0 ? t('picker.waiting', { count }) : undefined;
  const state = locked ? t('picker.locked', { time: lock.text }) : waiting;
  const size = FACE_SIZES[shape];

  return (
    <Tile
      shape={shape}
      name={t('picker.parent')}
      state={state}
      face={
        <View style={[styles.face, { width: size, height: size }]}>
          <Icon name="lock-closed-outline" color="accent" size={size * 0.44} />
        </View>
      }
      onPress={() => router.navigate('/parent')}
    >
      {state ? (
        <StatusPill label={state} tone={locked ? 'danger' : 'warning'} />
      ) : (
        <Text variant="detail">{t('picker.needsPin')}</Text>
      )}
    </Tile>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));

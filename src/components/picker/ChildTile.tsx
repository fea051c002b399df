import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/shared/ui/Picture';
import { Points } from '@/components/shared/ui/Points';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Text } from '@/components/shared/ui/Text';
import { useProgress } from '@/hooks/today/useProgress';
import { AccentProvider } from '@/hooks/useTheme';
import type { Child } from '@domain/model/family';

import { FACE_SIZES, Tile, type TileShape } from './Tile';

export function ChildTile({ child, shape }: { child: Child; shape: TileShape }) {
  const { t } = useTranslation();
  const { done, left, total, stage } = useProgress(child.id);
  const state = {
    busy: t('picker.toGo', { count: left }),
    allDone: t('picker.allDone'),
    dayOff: t('picker.dayOff'),
    free: t('picker.free'),
  }[stage];

  return (
    <AccentProvider color={child.color}>
      <Tile
        shape={shape}
        name={child.name}
        state={state}
        face={<Picture id={child.icon} frame="avatar" size={FACE_SIZES[shape]} />}
        end={shape === 'flat' && <Points value={child.pointsBalance} />}
        onPress={() => router.navigate(`/child/${child.id}`)}
      >
        {total > 0 ? (
          <ProgressBar label={t('today.progress', { done, total })} value={done} max={total} />
        ) : null}
        <Text variant="detail" center>
          {state}
        </Text>
      </Tile>
    </AccentProvider>
  );
}

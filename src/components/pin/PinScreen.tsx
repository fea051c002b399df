import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { FieldError } from '@/components/shared/ui/Field';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Page } from '@/components/shared/ui/Page';
import { Picture } from '@/components/shared/ui/Picture';
import { Text } from '@/components/shared/ui/Text';
import { useInFront } from '@/components/shared/ui/useInFront';
import { usePageTitle } from '@/components/shared/ui/usePageTitle';
import { usePinEntry } from '@/hooks/pin/usePinEntry';
import { usePinLock } from '@/hooks/pin/usePinLock';
import { useBackButton } from '@/hooks/useBackButton';
import { useClient, useClientState } from '@/hooks/useClient';
import { useFailureText } from '@/hooks/useFailure';
import { space } from '@/theme';

import { PinDots } from './PinDots';
import { PinPad } from './PinPad';

/** On a shorter screen the picture makes way for the keys. */
const ROOM_FOR_PICTURE = 700;

export function PinScreen() {
  const { t } = useTranslation();
  usePageTitle(t('auth.pin.title'));
  const { parentMode } = useClient();
  const lapsed = useClientState((state) => state.parentMode === 'lapsed');
  const roomy = useWindowDimensions().height >= ROOM_FOR_PICTURE;
  const failureText = useFailureText();
  const lock = usePinLock();

  // A form under the pad may have left the keyboard up, over the keys.
  useEffect(() => Keyboard.dismiss(), []);

  function toPicker() {
    // Locking drops a form under the pad, which would otherwise ask, unseen, before it lets go.
    parentMode.lock();
    router.dismissTo('/');
  }

  const { filled, checking, failure, type, erase } = usePinEntry(toPicker);
  // The router would go back among the screens under the pad, and the pad would stay.
  useBackButton(useInFront(), toPicker);

  return (
    <Page width="narrow">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={toPicker} style={styles.back} />
      <View style={styles.middle}>
        {lock.seconds > 0 ? (
          <EmptyState picture="hourglass" title={t('auth.pin.lockedTitle')} text={t('auth.pin.lockedText')}>
            <Text role="timer" variant="figure" color="accent">
              {lock.text}
            </Text>
          </EmptyState>
        ) : (
          <>
            {roomy ? <Picture id="lock" frame="avatar" size={84} /> : null}
            <Text variant="title" center>
              {t('auth.pin.title')}
            </Text>
            <PinDots filled={filled} checking={checking} />
            <View style={styles.note}>
              {failure ? (
                <FieldError text={failureText(failure)} />
              ) : (
                <Text variant="detail" center>
                  {t(lapsed ? 'auth.pin.lapsed' : 'auth.pin.hint')}
                </Text>
              )}
            </View>
            <PinPad onDigit={type} onErase={erase} />
          </>
        )}
        <Button tier="ghost" label={t('auth.pin.forgot')} onPress={() => router.push('/forgot-pin')} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start' },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  // Two lines high, so that the keys stay where they are when a message comes.
  note: { minHeight: 38, maxWidth: '100%', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/shared/ui/Icon';
import { Row } from '@/components/shared/ui/Row';
import { cardSurface } from '@/components/shared/ui/surfaces';
import { Tappable } from '@/components/shared/ui/Tappable';
import { Text } from '@/components/shared/ui/Text';
import { useInFront } from '@/components/shared/ui/useInFront';
import { useDigitKeys } from '@/hooks/pin/useDigitKeys';
import { makeStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { space, target } from '@/theme';

const TALLEST_KEY = 76;

type Props = { onDigit: (digit: string) => void; onErase: () => void };

export function PinPad({ onDigit, onErase }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = Math.max(target.large, Math.min(TALLEST_KEY, useWindowDimensions().height / 11));
  useDigitKeys({ enabled: useInFront(), onDigit, onErase });

  const keyOf = (digit: string) => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)} raised>
      <Text variant="figure" maxFontSizeMultiplier={1.2}>
        {digit}
      </Text>
    </Key>
  );

  return (
    <View style={styles.pad}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} style={{ height }}>
          {[...digits].map(keyOf)}
        </Row>
      ))}
      <Row style={{ height }}>
        <View style={styles.key} />
        {keyOf('0')}
        <Key label={t('auth.pin.erase')} onPress={onErase}>
          <Icon name="backspace-outline" size={30} color="muted" />
        </Key>
      </Row>
    </View>
  );
}

type KeyProps = { label: string; onPress: () => void; raised?: boolean; children: ReactNode };

function Key({ label, onPress, raised, children }: KeyProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.key, raised && styles.raised]}
      onPress={() => {
        haptics.choose();
        onPress();
      }}
    >
      {children}
    </Tappable>
  );
}

const useStyles = makeStyles((theme) => ({
  pad: { alignSelf: 'center', gap: space.sm, width: '100%', maxWidth: 320 },
  key: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  raised: { ...cardSurface(theme), padding: 0 },
}));

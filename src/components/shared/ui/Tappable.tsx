import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MotionPressable, useMotion } from './motion';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

// react-native-web gives the Space key to buttons only.
const spaceKey = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});

/** The base of everything that can be pressed: it shrinks a little and springs back. */
export function Tappable({ role = 'button', style, onPress, onPressIn, onPressOut, ...rest }: Props) {
  const [pressed, setPressed] = useState(false);
  const spring = useMotion('spring');
  return (
    <MotionPressable
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && !rest.disabled && spaceKey(onPress))}
      role={role}
      style={[style, spring, pressed && styles.dimmed, pressed && spring && styles.shrunk]}
      onPress={() => {
        if (!rest['aria-busy']) onPress();
      }}
      onPressIn={(event) => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setPressed(false);
        onPressOut?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.97 }] },
});

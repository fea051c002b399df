import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

type Props = FieldProps & { noteId?: string; children: ReactNode };

/** A label above a control, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, noteId, children }: Props) {
  return (
    <View style={styles.field}>
      {hideLabel ? null : <Text variant="eyebrow">{label}</Text>}
      {children}
      <FieldError id={noteId} text={error} />
      {hint && !error ? (
        <Text id={noteId} variant="detail">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Also for an error of a whole form. Draws nothing without a text. */
export function FieldError({ id, text }: { id?: string; text?: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" color="danger" size={18} />
      <Text id={id} role="alert" variant="detail" color="danger" style={styles.message}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  error: { flexDirection: 'row', gap: space.xs },
  message: { flexShrink: 1 },
});

import { useId, useState, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { space } from '@/theme';
import { fonts, typography } from '@/typography';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';
import { Row } from './Row';
import { fieldSurface } from './surfaces';

type Props = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** Large, spaced and centred, for codes and PINs. */
    code?: boolean;
    left?: ReactNode;
    right?: ReactNode;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  code,
  left,
  right,
  style,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error || hint;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} noteId={noteId}>
      <Row>
        {left}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            code && styles.code,
            focused && styles.focused,
            Boolean(error) && styles.invalid,
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {right}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles((theme) => ({
  input: {
    ...fieldSurface(theme),
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderColor: theme.colors.outline,
    color: theme.colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: 4, textAlign: 'center' },
  focused: {
    borderColor: theme.colors.accent,
    outlineColor: theme.colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
  },
  invalid: { borderColor: theme.colors.danger, outlineColor: theme.colors.danger },
}));

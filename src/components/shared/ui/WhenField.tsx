import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { space } from '@/theme';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { fieldSurface } from './surfaces';
import { Text } from './Text';

export type WhenFieldProps = Omit<DateTimeInputProps, 'children'> & { hint?: string; error?: string };

/** The frame behind DateField and TimeField. */
export function WhenField({ hint, error, ...input }: WhenFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, value, onClear } = input;
  return (
    <Field label={label} hideLabel hint={hint} error={error}>
      <View style={[styles.frame, Boolean(error) && styles.invalid]}>
        <DateTimeInput {...input}>
          <Text style={styles.label}>{label}</Text>
        </DateTimeInput>
        {onClear && value ? (
          <IconButton
            tier="ghost"
            icon="close-circle-outline"
            label={t('common.clearField', { label })}
            onPress={onClear}
            style={styles.clear}
          />
        ) : null}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((theme) => ({
  frame: { ...fieldSurface(theme), flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  invalid: { borderColor: theme.colors.danger },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  clear: { marginRight: -space.sm },
}));

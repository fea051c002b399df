import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/shared/ui/Field';
import { Grid } from '@/components/shared/ui/Grid';
import { Icon } from '@/components/shared/ui/Icon';
import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { Tappable } from '@/components/shared/ui/Tappable';
import { Text } from '@/components/shared/ui/Text';
import { makeStyles, ThemeProvider, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { radius, space } from '@/theme';
import { PALETTES, type PaletteId } from '@domain/looks';
import type { PictureId } from '@domain/pictures';

const EMBLEMS: Record<PaletteId, PictureId> = {
  meadow: 'seedling',
  harbour: 'whale',
  blossom: 'cupcake',
  honey: 'bee',
  heather: 'butterfly',
};

type Props = { value: PaletteId; onChange: (palette: PaletteId) => void };

export function PaletteChoice({ value, onChange }: Props) {
  const label = useTranslation().t('settings.appearance.palette');
  const { scheme } = useTheme();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <Grid columns={2} minCellWidth={120}>
          {PALETTES.map((palette) => (
            <ThemeProvider key={palette} palette={palette} scheme={scheme}>
              <Preview value={value} onChange={onChange} />
            </ThemeProvider>
          ))}
        </Grid>
      </View>
    </Field>
  );
}

/** A task card in miniature, in the palette around it. */
function Preview({ value, onChange }: Props) {
  const { palette } = useTheme();
  const name = useTranslation().t(`settings.appearance.palettes.${palette}`);
  const styles = useStyles();
  const chosen = palette === value;
  return (
    <Tappable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      style={[styles.page, chosen && styles.chosen]}
      onPress={() => {
        haptics.choose();
        onChange(palette);
      }}
    >
      <View style={styles.card}>
        <Picture id={EMBLEMS[palette]} size={24} />
        <View style={styles.words} />
        <View style={styles.button} />
      </View>
      <Row justify="space-between" gap="xs">
        <Text variant="label" bold color="accent" style={styles.name}>
          {name}
        </Text>
        <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} color="accent" />
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    flexGrow: 1,
    gap: space.xs,
    padding: 8,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.accentTint,
  },
  chosen: { borderColor: colors.accent },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  words: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.accentLine },
  button: { width: 28, height: 18, borderRadius: 7, backgroundColor: colors.accent },
  name: { flexShrink: 1, paddingLeft: 2 },
}));

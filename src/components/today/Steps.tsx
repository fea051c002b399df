import { View } from 'react-native';

import { Checkbox } from '@/components/shared/ui/Checkbox';
import { makeStyles } from '@/hooks/useTheme';
import { tickStep, useTickedSteps } from '@/stores/tickedSteps';
import { space } from '@/theme';
import type { DayCard } from '@domain/dayCards';

export function Steps({ card }: { card: DayCard }) {
  const styles = useStyles();
  const ticked = useTickedSteps((byCard) => byCard[card.id]);
  return (
    <View style={styles.steps}>
      {card.steps.map((step, place) => (
        <Checkbox
          key={place}
          label={step}
          value={ticked?.includes(place) ?? false}
          onChange={(value) => tickStep(card.id, place, value)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  steps: { paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
}));

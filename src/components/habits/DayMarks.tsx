import { View, type DimensionValue } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { HabitDay } from '@domain/habitDays';

const SIDE = 20;
const GAP = 4;
const STEP = SIDE + GAP;

// Each shape starts from its square's top left corner.
const SQUARE = 'm6 0h8a6 6 0 0 1 6 6v8a6 6 0 0 1 -6 6h-8a6 6 0 0 1 -6 -6v-8a6 6 0 0 1 6 -6z';
const FRAME = 'm6 1h8a5 5 0 0 1 5 5v8a5 5 0 0 1 -5 5h-8a5 5 0 0 1 -5 -5v-8a5 5 0 0 1 5 -5z';
const CROSS = 'm7 7l6 6m0 -6l-6 6';
const DOT = 'm8.5 10a1.5 1.5 0 0 0 3 0a1.5 1.5 0 0 0 -3 0z';

type Outcome = HabitDay['outcome'];
type Props = { outcomes: Outcome[]; columns: number; width: DimensionValue };

/** A square for each day, as a few paths. Each outcome has a shape of its own, so colour is never needed. */
export function DayMarks({ outcomes, columns, width }: Props) {
  const { colors } = useTheme();
  const across = columns * STEP - GAP;
  const down = Math.ceil(outcomes.length / columns) * STEP - GAP;
  const layers = [
    ['done', SQUARE, { fill: colors.accent }],
    ['missed', SQUARE, { fill: colors.neutralTint }],
    ['missed', CROSS, { stroke: colors.muted, strokeLinecap: 'round' }],
    ['pending', FRAME, { stroke: colors.accent, strokeWidth: 2 }],
    ['excused', FRAME, { stroke: colors.outline, strokeDasharray: '3 2' }],
    ['free', DOT, { fill: colors.outline }],
  ] as const;

  const cornerOf = (place: number) => `M${(place % columns) * STEP} ${Math.floor(place / columns) * STEP}`;
  const onEach = (wanted: Outcome, shape: string) =>
    outcomes.map((outcome, place) => (outcome === wanted ? cornerOf(place) + shape : '')).join('');

  return (
    <View style={{ width, aspectRatio: across / down }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${across} ${down}`}>
        {layers.map(([outcome, shape, paint], layer) =>
          outcomes.includes(outcome) ? (
            <Path key={layer} d={onEach(outcome, shape)} fill="none" {...paint} />
          ) : null,
        )}
      </Svg>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { G, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/shared/ui/Card';
import { Row } from '@/components/shared/ui/Row';
import { RowWords } from '@/components/shared/ui/RowWords';
import { Text } from '@/components/shared/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { typography } from '@/typography';
import type { TrendWeek } from '@domain/habits';

const FIGURES_HEIGHT = 18;
const BAR_HEIGHT = 56;
const BASE = FIGURES_HEIGHT + BAR_HEIGHT;
/** The share of its column that a bar fills. */
const BAR_WIDTH = 0.7;

export function TrendChart({ weeks, name }: { weeks: TrendWeek[]; name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const [first] = weeks;
  const counted = weeks.filter(({ scheduled }) => scheduled > 0);
  if (!first || counted.length === 0) return null;

  const across = (columns: number) => `${(100 * columns) / weeks.length}%`;
  const spoken = counted.map((week) =>
    t('habits.trend.spokenWeek', { ...week, day: format.dayMonth(week.from) }),
  );
  return (
    <Card label={t('habits.trend.title')}>
      <Row>
        <RowWords label={t('habits.trend.title')} detail={t('habits.trend.text', { name })} />
      </Row>
      <View accessible role="img" aria-label={spoken.join(' ')}>
        <Svg width="100%" height={BASE + 4}>
          {weeks.map(({ from, approved, scheduled }, column) => {
            const share = scheduled > 0 ? approved / scheduled : 0;
            const bar = { x: across(column + (1 - BAR_WIDTH) / 2), width: across(BAR_WIDTH), rx: 6 };
            return (
              <G key={from}>
                <SvgText
                  x={across(column + 0.5)}
                  y={12}
                  textAnchor="middle"
                  fill={colors.muted}
                  fontFamily={typography.caption.fontFamily}
                  fontSize={typography.caption.fontSize}
                >
                  {scheduled > 0 ? format.percent(share) : '–'}
                </SvgText>
                <Rect {...bar} y={FIGURES_HEIGHT} height={BAR_HEIGHT} fill={colors.neutralTint} />
                <Rect
                  {...bar}
                  y={BASE - share * BAR_HEIGHT}
                  height={share * BAR_HEIGHT}
                  fill={colors.accent}
                  opacity={column === weeks.length - 1 ? 0.6 : 1}
                />
              </G>
            );
          })}
        </Svg>
        <Row justify="space-between" wrap>
          <Text variant="caption">{format.dayMonth(first.from)}</Text>
          <Text variant="caption">{t('habits.trend.thisWeek')}</Text>
        </Row>
      </View>
    </Card>
  );
}

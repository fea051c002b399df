import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Row } from '@/components/shared/ui/Row';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import { Text } from '@/components/shared/ui/Text';
import { useInFront } from '@/components/shared/ui/useInFront';
import { News } from '@/hooks/moments/useNews';
import { useNewsLines } from '@/hooks/moments/useNewsLines';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme';

import { Message } from './Message';
import { ReadAloud } from './ReadAloud';

/** What has happened since the child last looked. It is part of the page, so it blocks nothing. */
export function NewsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const inFront = useInFront();
  const { moments, dismiss } = use(News);
  const lines = useNewsLines()(moments);
  if (!inFront || lines.length === 0) return null;

  return (
    <Card label={t('today.moments.title')} style={styles.card}>
      <Row gap="xs">
        <Text variant="eyebrow" color="accent" style={styles.title}>
          {t('today.moments.title')}
        </Text>
        <ReadAloud
          name={t('today.moments.title')}
          lines={lines.flatMap(({ headline, quote }) => [headline, quote])}
        />
        <Button
          tier="outline"
          icon="thumbs-up-outline"
          label={t('today.moments.dismiss')}
          onPress={dismiss}
        />
      </Row>
      <View role="status" aria-live="polite" style={styles.lines}>
        {lines.map(({ id, picture, headline, quote, isPraise, points }) => (
          <Message
            key={id}
            picture={picture}
            text={(isPraise && quote) || headline}
            detail={isPraise ? headline : quote}
          >
            {points === 0 ? null : (
              <StatusPill
                label={format.signed(points)}
                icon="star"
                tone={points > 0 ? 'success' : 'neutral'}
              />
            )}
          </Message>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.xs,
    paddingTop: space.sm,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentTint,
  },
  title: { flex: 1, paddingLeft: 4 },
  lines: { gap: space.md },
}));

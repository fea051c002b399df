import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/ui/Card';
import { Icon } from '@/components/shared/ui/Icon';
import { Picture } from '@/components/shared/ui/Picture';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { AccentProvider } from '@/hooks/useTheme';
import type { PictureId } from '@domain/pictures';

type Props = { picture: PictureId; color: string; text: string; action: string; onPress: () => void };

export function PraisePrompt({ picture, color, text, action, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <AccentProvider color={color}>
      <Card label={t('common.labelAndValue', { label: action, value: text })} onPress={onPress}>
        <Row>
          <Picture id={picture} frame="tile" />
          <View style={styles.words}>
            <Text variant="label">{text}</Text>
            <Text variant="label" color="accent" bold>
              {action}
            </Text>
          </View>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Card>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 4 } });

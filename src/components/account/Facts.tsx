import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/shared/ui/Icon';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import type { Ink } from '@/theme';

type Props = { facts: [icon: IconName, text: string][]; color?: Ink };

/** What to know before a big step, a line each. */
export function Facts({ facts, color = 'accent' }: Props) {
  return facts.map(([icon, text]) => (
    <Row key={icon} style={styles.fact}>
      <Icon name={icon} color={color} size={22} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' }, text: { flex: 1 } });

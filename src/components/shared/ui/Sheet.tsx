import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { useInFront } from './useInFront';

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  detail?: string;
  /** For content that is itself dragged, such as a wheel: then only the handle moves the sheet. */
  holdsStill?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

/**
 * On phones the content is drawn by SheetHost: it keeps the theme, but sees no other context provided below
 * that (a FormProvider, the route) unless the provider is inside the sheet.
 */
export function Sheet({ open, ...rest }: Props) {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ onClose, title, detail, holdsStill, footer, children }: Omit<Props, 'open'>) {
  const { t } = useTranslation();
  // A sheet floats above every screen, so it steps aside with its own, keeping what was typed.
  const shown = useInFront();
  const header = (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <SheetFrame
      shown={shown}
      title={title}
      onClose={onClose}
      holdsStill={holdsStill}
      header={header}
      footer={footer ? <View style={styles.footer}>{footer}</View> : null}
    >
      <View style={styles.body}>{children}</View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  words: { flex: 1, alignSelf: 'center' },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
});

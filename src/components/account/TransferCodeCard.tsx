import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Text } from '@/components/shared/ui/Text';
import { useDevice, useFamily } from '@/hooks/useFamily';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/stores/toasts';
import { radius, space } from '@/theme';
import type { ResultOf } from '@domain/commands/catalog';

export function TransferCodeCard({ code, expiresAt, mailed }: ResultOf<'issueTransfer'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = useDevice();
  const when = useFormat().instant(expiresAt, useFamily().timeZone);

  async function copy() {
    if (await setStringAsync(code)) showToast({ text: t('account.transfer.copied'), tone: 'success' });
    else showToast({ text: t('account.transfer.notCopied'), tone: 'warning' });
  }

  return (
    <Card label={t('account.transfer.yourCode')}>
      <Text variant="eyebrow" color="accent" center>
        {t('account.transfer.yourCode')}
      </Text>
      <Text variant="figure" bold center selectable maxFontSizeMultiplier={1} style={styles.code}>
        {code}
      </Text>
      <Text variant="label" center>
        {t('account.transfer.expires', { when })}
      </Text>
      <Button size="large" icon="copy-outline" label={t('account.transfer.copy')} onPress={copy} />
      <Text variant="detail" color={mailed ? 'muted' : 'warning'} center>
        {mailed ? t('account.transfer.mailed', { email }) : t('account.transfer.notMailed')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  code: {
    paddingVertical: space.md,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
    fontSize: 30,
    letterSpacing: 3,
  },
}));

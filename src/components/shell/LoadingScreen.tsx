import { useTranslation } from 'react-i18next';

import { FinchMark } from '@/components/shared/ui/FinchMark';
import { Page } from '@/components/shared/ui/Page';
import { Row } from '@/components/shared/ui/Row';
import { Text } from '@/components/shared/ui/Text';
import { useClientState } from '@/hooks/useClient';

export function LoadingScreen() {
  const { t } = useTranslation();
  const offline = useClientState((state) => state.offline);
  return (
    <Page centered width="narrow">
      <Row justify="center">
        <FinchMark />
      </Row>
      <Text role="status" color="muted" center>
        {offline ? t('refusals.offline') : t('common.loading')}
      </Text>
    </Page>
  );
}

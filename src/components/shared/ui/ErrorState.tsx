import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

type Props = { title?: string; text?: string; onRetry: () => void };

export function ErrorState({ title, text, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        picture="cloud"
        title={title ?? t('common.errorTitle')}
        text={text ?? t('common.errorText')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

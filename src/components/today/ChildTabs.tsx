import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { NewsProvider } from '@/components/moments/NewsProvider';
import { TabBar } from '@/components/shared/ui/TabBar';
import { LoadingScreen } from '@/components/shell/LoadingScreen';
import { useOfferedChildren } from '@/hooks/picker/useOfferedChildren';
import { ShownChild } from '@/hooks/today/useShownChild';
import { AccentProvider } from '@/hooks/useTheme';

export function ChildTabs() {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const child = useOfferedChildren().find(({ id }) => id === childId);
  if (!child) return <BackToPicker />;

  return (
    <ShownChild key={child.id} value={child}>
      <AccentProvider color={child.color}>
        <NewsProvider child={child}>
          <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <ChildTabBar {...props} />} />
        </NewsProvider>
      </AccentProvider>
    </ShownChild>
  );
}

const toPicker = () => router.dismissTo('/');

function BackToPicker() {
  useFocusEffect(toPicker);
  return <LoadingScreen />;
}

function ChildTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <TabBar
      {...props}
      tabs={[
        { name: 'index', label: t('today.tabs.today'), icon: 'sunny-outline' },
        { name: 'rewards', label: t('today.tabs.rewards'), icon: 'gift-outline' },
        { name: 'proud', label: t('today.tabs.proud'), icon: 'heart-outline' },
      ]}
    />
  );
}

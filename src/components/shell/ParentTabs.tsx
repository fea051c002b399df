import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/shared/ui/TabBar';
import { useClientState } from '@/hooks/useClient';
import { selectWaiting } from '@/stores/selectors';

export function ParentTabs() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <ParentTabBar {...props} />} />;
}

function ParentTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const waiting = useClientState((state) => selectWaiting(state).count);
  return (
    <TabBar
      {...props}
      tabs={[
        { name: 'index', label: t('shell.tabs.home'), icon: 'home-outline' },
        {
          name: 'approvals',
          label: t('shell.tabs.approvals'),
          icon: 'checkmark-done-outline',
          badge: waiting,
        },
        { name: 'plan', label: t('shell.tabs.plan'), icon: 'list-outline' },
        { name: 'history', label: t('shell.tabs.history'), icon: 'calendar-outline' },
        { name: 'settings', label: t('shell.tabs.settings'), icon: 'settings-outline' },
      ]}
    />
  );
}

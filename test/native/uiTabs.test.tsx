import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { renderRouter } from 'expo-router/testing-library';
import { Page, PageNotice } from '@/components/shared/ui/Page';
import { Sheet } from '@/components/shared/ui/Sheet';
import { TabBar } from '@/components/shared/ui/TabBar';
import { Text } from '@/components/shared/ui/Text';
import { KitFrame } from './support/renderKit';

async function showTabs(home) {
  const tabs = [
    { name: 'index', label: 'Home', icon: 'home-outline' },
    { name: 'approvals', label: 'Approvals', icon: 'checkmark', badge: 4 },
  ];
  renderRouter({
    _layout: () => (
      <KitFrame>
        <PageNotice value={<Text>Offline</Text>}>
          <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} tabs={tabs} />}
          />
        </PageNotice>
      </KitFrame>
    ),
    index: () => <Page>{home}</Page>,
    approvals: () => <Page />,
  });
  await act(async () => {});
}

test('a tab speaks its badge, and only the page in front shows the notice', async () => {
  await showTabs();
  fireEvent.press(screen.getByRole('tab', { name: 'Approvals, 4 waiting' }));
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Approvals, 4 waiting');
  expect(screen.getAllByText('Offline', { includeHiddenElements: true })).toHaveLength(1);
});

test('a sheet leaves with its screen', async () => {
  await showTabs(<Sheet open onClose={jest.fn()} title="Give points" />);
  expect(screen.getByText('Give points')).toBeOnTheScreen();
  act(() => router.navigate('/approvals'));
  expect(screen.queryByText('Give points')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

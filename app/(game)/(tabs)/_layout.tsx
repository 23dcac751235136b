import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { TabBar } from '@/components/ui/TabBar';

const TABS = [
  { name: 'index', title: 'Live', icon: 'futbol' },
  { name: 'leagues', title: 'Leagues', icon: 'trophy' },
  { name: 'pick-team', title: 'Pick Team', icon: 'shirt' },
  { name: 'transfers', title: 'Transfers', icon: 'arrow-right-arrow-left' },
  { name: 'stats', title: 'Stats', icon: 'chart-simple' },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, size }) => <Icon name={icon} color={String(color)} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}

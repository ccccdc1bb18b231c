import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { RideGuide } from '../features/ride';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <TabBar {...props} />}
      />
      <RideGuide />
    </>
  );
}

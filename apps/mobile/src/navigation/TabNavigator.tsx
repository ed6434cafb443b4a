import { router, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, useRef, type ReactNode } from 'react';
import { useRiderStatus } from '../api/me';
import { getResumeRoute } from './resume-route';
import { TabBar } from './TabBar';

/** Once the rider's status is known after a start or a sign-in, opens the rental or sign-up step in progress. */
function useResumeRoute(): void {
  const { data: riderStatus } = useRiderStatus();
  const pathname = usePathname();
  const hasResumed = useRef(false);

  useEffect(() => {
    if (!riderStatus || hasResumed.current) return;
    hasResumed.current = true;
    const resumeRoute = getResumeRoute(riderStatus);
    if (resumeRoute && pathname === '/') router.push(resumeRoute);
  }, [riderStatus, pathname]);
}

export function TabNavigator(): ReactNode {
  useResumeRoute();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}

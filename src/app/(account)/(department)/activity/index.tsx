import { useLocalSearchParams } from 'expo-router';

import { ActivityScreen } from '@/components/activity/activity-screen';

export default function ActivityRoute() {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return <ActivityScreen key={memberId} initialMemberId={memberId} />;
}

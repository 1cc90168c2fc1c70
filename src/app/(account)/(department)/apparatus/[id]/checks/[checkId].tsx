import { useLocalSearchParams } from 'expo-router';

import { CheckDetailScreen } from '@/components/equipment/check-detail-screen';

export default function CheckDetailRoute() {
  const { id, checkId } = useLocalSearchParams<{ id: string; checkId: string }>();
  return <CheckDetailScreen apparatusId={id} checkId={checkId} />;
}

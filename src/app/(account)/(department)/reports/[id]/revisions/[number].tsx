import { useLocalSearchParams } from 'expo-router';

import { ReportRevisionScreen } from '@/components/reports/report-revision-screen';

export default function ReportRevisionRoute() {
  const { id, number } = useLocalSearchParams<{ id: string; number: string }>();
  return <ReportRevisionScreen id={id} number={Number(number)} />;
}

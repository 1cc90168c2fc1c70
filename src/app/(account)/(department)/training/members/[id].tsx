import { TrainingRecordScreen } from '@/components/training/training-record-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function TrainingRecordRoute() {
  return <TrainingRecordScreen memberId={useRouteId()} />;
}

import { IncidentDetailScreen } from '@/components/incidents/incident-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function IncidentRoute() {
  const id = useRouteId();
  return <IncidentDetailScreen key={id} id={id} />;
}

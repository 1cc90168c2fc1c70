import Users from 'lucide-react-native/icons/users';

import type { Incident } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { t } from '@/translations';

export function NoResponders({ incident }: { incident: Incident }) {
  const phase = incident.status === 'closed' ? 'closed' : 'inProgress';
  return (
    <EmptyState
      isCompact
      icon={Users}
      tone="neutral"
      title={t(`incidents.timeline.empty.${phase}.title`)}
      message={t(`incidents.timeline.empty.${phase}.message`)}
    />
  );
}

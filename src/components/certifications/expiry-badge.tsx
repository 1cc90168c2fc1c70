import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';

import type { Certification } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { useToday } from '@/hooks/departments/use-department';
import { getExpiryState } from '@/lib/certifications';
import { countDaysBetween } from '@/lib/dates';
import { t } from '@/translations';

export function ExpiryBadge({ certification }: { certification: Certification }) {
  const today = useToday();
  const state = getExpiryState(certification, today);
  const { expiresOn } = certification;

  if (state === 'superseded') return <Badge label={t('certifications.badges.superseded')} />;
  if (expiresOn === null) return <Badge label={t('certifications.badges.noExpiry')} />;
  if (state === 'valid') return <Badge tone="success" label={t('certifications.badges.valid')} />;
  if (state === 'expired')
    return <Badge tone="danger" icon={CircleX} label={t('certifications.badges.expired')} />;

  const count = countDaysBetween(today, expiresOn);
  return (
    <Badge tone="warning" icon={Clock} label={t('certifications.badges.expiring', { count })} />
  );
}

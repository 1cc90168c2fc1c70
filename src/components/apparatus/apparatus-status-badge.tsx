import type { Apparatus } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { APPARATUS_STATUS_TONES } from '@/lib/apparatus';
import { t } from '@/translations';

export function ApparatusStatusBadge({ apparatus }: { apparatus: Apparatus }) {
  const { status, removedAt } = apparatus;
  if (removedAt) return <Badge label={t('apparatus.removed')} />;
  return <Badge tone={APPARATUS_STATUS_TONES[status]} label={t(`apparatus.statuses.${status}`)} />;
}

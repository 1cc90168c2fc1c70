import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/common/use-theme';
import { getCardCount } from '@/lib/incidents';
import type { ColorName } from '@/lib/theme';
import { t } from '@/translations';

interface ResponderCountProps {
  incident: Incident;
  color?: ColorName;
}

export function ResponderCount({ incident, color = 'muted' }: ResponderCountProps) {
  const { colors } = useTheme();
  const count = getCardCount(incident);
  const isClosed = incident.status === 'closed';

  return (
    <View
      accessible
      role="img"
      aria-label={t(isClosed ? 'incidents.totalResponded' : 'incidents.responderCount', { count })}
      className="flex-row items-center gap-1"
    >
      <Icon as={Users} color={color} size={16} />
      <Text className="font-medium text-sm" style={{ color: colors[color] }}>
        {isClosed ? t('incidents.shortTotal', { count }) : count}
      </Text>
    </View>
  );
}

import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NerisCatalog } from '@/api/schema';
import { QueryContent } from '@/components/common/query-content';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useNerisCatalog, useNerisSettings } from '@/hooks/neris/use-neris';
import { t } from '@/translations';

interface NerisSectionFrameProps {
  message: string;
  children: (catalog: NerisCatalog) => ReactNode;
}

/** Renders the NERIS heading of a report and loads the catalog, unless NERIS is disabled. */
export function NerisSectionFrame({ message, children }: NerisSectionFrameProps) {
  const enabled = Boolean(useNerisSettings());
  const catalogQuery = useNerisCatalog({ enabled });
  if (!enabled) return null;

  return (
    <>
      <View className="flex-row items-center gap-3 pt-4">
        <IconTile icon={Landmark} tone="primary" />
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {t('neris.title')}
          </Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      <QueryContent isCompact query={catalogQuery}>
        {children}
      </QueryContent>
    </>
  );
}

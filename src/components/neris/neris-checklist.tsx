import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';

import { DividedRows, ListRow } from '@/components/common/list-row';
import { Notice } from '@/components/common/notice';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ChecklistRow } from '@/lib/neris/checklist';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

interface NerisChecklistProps {
  rows: ChecklistRow[];
  /** Whether the server has checked the answers that are on screen. */
  isCurrent: boolean;
  onPressRow?: (path: string) => void;
}

export function NerisChecklist({ rows, isCurrent, onPressRow }: NerisChecklistProps) {
  if (rows.length === 0) {
    const state = isCurrent ? 'complete' : 'unchecked';
    return (
      <Notice
        tone={isCurrent ? 'success' : 'neutral'}
        icon={isCurrent ? CircleCheck : ListChecks}
        title={t(`neris.checklist.${state}`)}
        message={isCurrent ? undefined : t('neris.checklist.staleMessage')}
      />
    );
  }

  return (
    <Card role="group" aria-label={t('neris.checklist.title')}>
      <View className="bg-warning-tint px-4 py-3">
        <Text variant="strong" role="heading" className="text-warning">
          {t('neris.checklist.count', { count: rows.length })}
        </Text>
        <Text variant="secondary" className="text-warning">
          {t('neris.checklist.message')}
        </Text>
      </View>
      <DividedRows>
        {rows.map(({ path, error, label, parentTitle }) => (
          <ListRow
            key={path}
            title={label}
            subtitle={joinDetails(parentTitle, error)}
            leading={<Icon as={error ? CircleAlert : CircleDashed} color="warning" />}
            hasChevron={onPressRow !== undefined}
            onPress={onPressRow && (() => onPressRow(path))}
          />
        ))}
        {!isCurrent && (
          <Text variant="secondary" className="px-4 py-3">
            {t('neris.checklist.staleMessage')}
          </Text>
        )}
      </DividedRows>
    </Card>
  );
}

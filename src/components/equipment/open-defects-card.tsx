import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { View } from 'react-native';

import type { Apparatus, EquipmentDefect } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { DividedRows, ListRow } from '@/components/common/list-row';
import { QueryContent } from '@/components/common/query-content';
import { ExportButton } from '@/components/exports/export-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useNow } from '@/hooks/common/use-now';
import { useEquipmentActions, useOpenDefects } from '@/hooks/equipment/use-equipment';
import { formatTimeAgo } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

const COLLAPSED_DEFECT_COUNT = 3;

export function OpenDefectsCard({
  apparatus,
  isEditable,
}: {
  apparatus: Apparatus;
  isEditable: boolean;
}) {
  const query = useOpenDefects(apparatus.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const count = query.data?.length ?? apparatus.openDefectCount;
  if (count === 0) return null;

  return (
    <Card>
      <View className="min-h-12 flex-row items-center gap-2 bg-danger-tint pl-4 pr-1">
        <Icon as={Wrench} color="danger" size={18} />
        <Text variant="label" role="heading" className="flex-1 text-danger">
          {t('apparatus.defects.count', { count })}
        </Text>
        <ExportButton list="defects" filters={{ apparatusId: apparatus.id }} />
      </View>
      <QueryContent isCompact query={query}>
        {(defects) => (
          <DividedRows>
            {defects.slice(0, isExpanded ? count : COLLAPSED_DEFECT_COUNT).map((defect) => (
              <DefectRow key={defect.id} defect={defect} isEditable={isEditable} />
            ))}
            {!isExpanded && count > COLLAPSED_DEFECT_COUNT && (
              <Button
                variant="link"
                label={t('apparatus.defects.showAll', { count })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </DividedRows>
        )}
      </QueryContent>
    </Card>
  );
}

function DefectRow({ defect, isEditable }: { defect: EquipmentDefect; isEditable: boolean }) {
  const { id, apparatusId, itemName } = defect;
  const { resolveDefect } = useEquipmentActions(apparatusId);
  const sheet = useDisclosure();
  const now = useNow();

  function openMaintenanceForm() {
    sheet.props.onClose();
    router.navigate(`/apparatus/${apparatusId}/defects/${id}`);
  }

  return (
    <>
      <ListRow
        title={itemName}
        subtitle={joinDetails(t(`apparatus.check.results.${defect.result}`), defect.note)}
        status={
          isEditable && (
            <Text variant="label" className="text-primary">
              {t('apparatus.defects.resolve')}
            </Text>
          )
        }
        onPress={isEditable ? sheet.open : undefined}
      >
        <Text variant="caption" className="pt-0.5">
          {joinDetails(defect.reportedByName, formatTimeAgo(defect.reportedAt, now))}
        </Text>
      </ListRow>
      <ConfirmSheet
        title={t('apparatus.defects.confirmTitle', { name: itemName })}
        message={t('apparatus.defects.confirmMessage')}
        confirmLabel={t('apparatus.defects.confirm')}
        onConfirm={() => resolveDefect(id).then(() => showToast(t('apparatus.defects.done')))}
        {...sheet.props}
      >
        <Button
          variant="outline"
          label={t('apparatus.defects.withMaintenance')}
          onPress={openMaintenanceForm}
        />
      </ConfirmSheet>
    </>
  );
}

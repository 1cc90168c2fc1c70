import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';

import type { Apparatus, EquipmentItem } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { DeleteRecordButton } from '@/components/common/delete-record-button';
import { EmptyState } from '@/components/common/empty-state';
import { navigateAfterSave } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { Section } from '@/components/common/section';
import { FormLayout } from '@/components/forms/form-layout';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDraftFormKey } from '@/hooks/common/use-draft-form-key';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useNow } from '@/hooks/common/use-now';
import { useDepartmentServices, useTimeZone } from '@/hooks/departments/use-department';
import { useEquipmentItems, useOpenDefects } from '@/hooks/equipment/use-equipment';
import { useEquipmentCheckForm } from '@/hooks/equipment/use-equipment-check-form';
import { useEquipmentChecks } from '@/hooks/equipment/use-equipment-checks';
import { findLatestOdometer } from '@/lib/equipment-checks';
import { formatTimeRelativeTo } from '@/lib/instants';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CheckItemCard } from './check-item-card';
import { CheckProgress } from './check-progress';

export function CheckFormScreen({ apparatusId }: { apparatusId: string }) {
  const apparatusQuery = useApparatus(apparatusId);
  const itemsQuery = useEquipmentItems(apparatusId);
  const formKey = useDraftFormKey(useDepartmentServices().equipmentCheckDrafts.store);
  return (
    <QueryScreen title={t('apparatus.check.title')} query={apparatusQuery}>
      {(apparatus) => (
        <QueryScreen title={t('apparatus.check.title')} query={itemsQuery}>
          {(items) => <CheckForm key={formKey} apparatus={apparatus} items={items} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function CheckForm({ apparatus, items }: { apparatus: Apparatus; items: EquipmentItem[] }) {
  const { form, startedAt, unmarkedCount, ...check } = useEquipmentCheckForm(apparatus, items);
  const { data: defects } = useOpenDefects(apparatus.id);
  const odometer = findLatestOdometer(useEquipmentChecks(apparatus.id).data);
  const incompleteSheet = useDisclosure();
  const timeZone = useTimeZone();
  const now = useNow();

  function finishCheck() {
    check.submitCheck();
    showToast(t('apparatus.check.saved'));
    navigateAfterSave();
  }

  const submitForm = useFormSubmit(form, unmarkedCount > 0 ? incompleteSheet.open : finishCheck);

  // Both buttons keep their positions, so a repeated press cannot finish the check by accident.
  const footer = (
    <View className="flex-row gap-2">
      {items.length > 0 && (
        <Button
          variant="outline"
          label={t('apparatus.check.markRemaining')}
          isDisabled={unmarkedCount === 0 || check.isSubmitted}
          className="min-h-16 flex-1 px-2"
          onPress={check.markRemainingOk}
        />
      )}
      <Button
        label={t('apparatus.check.finish')}
        isBusy={check.isSubmitted}
        className="min-h-16 flex-1 px-2"
        onPress={submitForm}
      />
    </View>
  );

  return (
    <Screen
      title={t('apparatus.check.formTitle', { unitNumber: apparatus.unitNumber })}
      subtitle={
        startedAt === undefined
          ? t('apparatus.equipment.count', { count: items.length })
          : t('apparatus.check.startedAt', { time: formatTimeRelativeTo(startedAt, now, timeZone) })
      }
      actions={
        startedAt !== undefined && (
          <DeleteRecordButton
            label={t('apparatus.check.discard.action')}
            title={t('apparatus.check.discard.title')}
            message={t('apparatus.check.discard.message')}
            successMessage={t('apparatus.check.discard.done')}
            onDelete={check.discardCheck}
          />
        )
      }
    >
      {items.length > 0 && (
        <CheckProgress count={items.length - unmarkedCount} total={items.length} />
      )}
      <FormLayout footer={footer}>
        <Section>
          <TextField
            control={form.control}
            name="odometer"
            label={t('apparatus.check.odometer')}
            hint={odometer === null ? undefined : t('apparatus.check.lastOdometer', { odometer })}
            inputMode="numeric"
            autoComplete="off"
          />
          <TextField
            multiline
            control={form.control}
            name="notes"
            label={t('apparatus.check.notes')}
            placeholder={t('apparatus.check.notesPlaceholder')}
            className="min-h-12"
          />
        </Section>
        {/* Not virtualized: recycling a row would move the focused note input to another item. */}
        {items.map((item) => (
          <CheckItemCard
            key={item.id}
            item={item}
            entry={check.entries[item.id]}
            openDefect={defects?.find(({ itemId }) => itemId === item.id)}
            onChange={check.setEntry}
          />
        ))}
        {items.length === 0 && (
          <EmptyState
            isCompact
            icon={Package}
            title={t('apparatus.equipment.emptyTitle')}
            message={t('apparatus.check.noItemsMessage')}
          />
        )}
      </FormLayout>
      <ConfirmSheet
        title={t('apparatus.check.incomplete.title', { count: unmarkedCount })}
        message={t('apparatus.check.incomplete.message')}
        confirmLabel={t('apparatus.check.incomplete.confirm')}
        cancelLabel={t('apparatus.check.incomplete.cancel')}
        onConfirm={finishCheck}
        {...incompleteSheet.props}
      />
    </Screen>
  );
}

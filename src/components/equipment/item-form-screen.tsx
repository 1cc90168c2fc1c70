import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { EquipmentItem } from '@/api/schema';
import { DeleteRecordButton } from '@/components/common/delete-record-button';
import { EditListedRecordScreen } from '@/components/common/edit-listed-record-screen';
import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { discardEdits, REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useEquipmentActions, useEquipmentItems } from '@/hooks/equipment/use-equipment';
import { type EquipmentItemFields, equipmentItemFormSchema } from '@/lib/apparatus-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function NewItemScreen({ apparatusId }: { apparatusId: string }) {
  const [itemId, setItemId] = useState(() => randomUUID());
  return (
    <ItemForm
      key={itemId}
      apparatusId={apparatusId}
      itemId={itemId}
      onAddAnother={() => setItemId(randomUUID())}
    />
  );
}

export function EditItemScreen({ apparatusId, itemId }: { apparatusId: string; itemId: string }) {
  return (
    <EditListedRecordScreen
      title={t('apparatus.equipment.edit')}
      query={useEquipmentItems(apparatusId)}
      recordId={itemId}
    >
      {(item) => <ItemForm apparatusId={apparatusId} itemId={itemId} original={item} />}
    </EditListedRecordScreen>
  );
}

interface ItemFormProps {
  apparatusId: string;
  itemId: string;
  original?: EquipmentItem;
  onAddAnother?: () => void;
}

function ItemForm({ apparatusId, itemId, original, onAddAnother }: ItemFormProps) {
  const leaveScreen = useLeaveScreen();
  const { data: apparatus } = useApparatus(apparatusId);
  const { saveItem, removeItem } = useEquipmentActions(apparatusId);
  const form = useForm({
    resolver: zodResolver(equipmentItemFormSchema),
    values: { name: original?.name ?? '', serial: original?.serial ?? '' },
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;

  async function saveFields(fields: EquipmentItemFields) {
    await saveItem(itemId, fields, original);
    showToast(
      original ? t('common.saved') : t('apparatus.equipment.created', { name: fields.name }),
    );
  }

  const submitForm = useFormSubmit(form, (fields) => saveFields(fields).then(() => leaveScreen()));
  const submitAndAddAnother = useFormSubmit(form, (fields) =>
    saveFields(fields).then(onAddAnother),
  );

  return (
    <FormScreen
      title={t(original ? 'apparatus.equipment.edit' : 'apparatus.equipment.add')}
      subtitle={apparatus?.unitNumber}
      control={control}
      submitLabel={t(original ? 'common.saveChanges' : 'common.save')}
      onSubmit={submitForm}
      actions={
        original && (
          <DeleteRecordButton
            label={t('apparatus.equipment.remove')}
            title={t('apparatus.equipment.removeTitle', { name: original.name })}
            message={t('apparatus.equipment.removeMessage')}
            successMessage={t('apparatus.equipment.removed')}
            onDelete={() => removeItem(itemId).then(() => discardEdits(form))}
          />
        )
      }
    >
      <Section>
        <TextField
          control={control}
          name="name"
          label={t('apparatus.equipment.name')}
          hint={original ? undefined : t('apparatus.equipment.nameHint')}
          autoFocus={!original}
          autoComplete="off"
        />
        <TextField
          control={control}
          name="serial"
          label={t('apparatus.equipment.serial')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
      {onAddAnother && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('apparatus.equipment.addAnother')}
          isDisabled={form.formState.isSubmitting}
          onPress={submitAndAddAnother}
        />
      )}
    </FormScreen>
  );
}

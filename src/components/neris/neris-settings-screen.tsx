import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { NerisCatalog } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { RowGroup } from '@/components/common/list-row';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { SelectField } from '@/components/forms/select-field';
import { TextField } from '@/components/forms/text-field';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import {
  useNerisCatalog,
  useNerisSettings,
  useNerisSettingsActions,
} from '@/hooks/neris/use-neris';
import { toSelectOptions } from '@/lib/neris/catalog';
import { nerisSettingsSchema } from '@/lib/neris/settings-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { NerisExportRow } from './neris-rows';

export function NerisSettingsScreen() {
  return (
    <QueryScreen title={t('neris.title')} query={useNerisCatalog()}>
      {(catalog) => <SettingsForm catalog={catalog} />}
    </QueryScreen>
  );
}

function SettingsForm({ catalog }: { catalog: NerisCatalog }) {
  const leaveScreen = useLeaveScreen();
  const settings = useNerisSettings();
  const { saveSettings, deleteSettings } = useNerisSettingsActions();
  const disableSheet = useDisclosure();
  const form = useForm({
    resolver: zodResolver(nerisSettingsSchema),
    defaultValues: { nerisId: '', defaultCity: '', defaultState: '' },
    values: settings ?? undefined,
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;

  const submitForm = useFormSubmit(
    form,
    async (values) => {
      await saveSettings(values);
      showToast(t(settings ? 'common.saved' : 'neris.settings.enabled'));
      leaveScreen();
    },
    {
      describeFieldError: ({ field }) =>
        field === 'nerisId' ? t('neris.settings.invalidId') : undefined,
    },
  );

  async function disableNeris() {
    await deleteSettings();
    showToast(t('neris.settings.disabled'));
  }

  return (
    <FormScreen
      title={t('neris.title')}
      control={control}
      submitLabel={t(settings ? 'common.saveChanges' : 'neris.settings.enable')}
      onSubmit={submitForm}
    >
      <Section
        title={t('neris.settings.heading')}
        accessory={settings && <Badge tone="success" label={t('neris.settings.badge')} />}
      >
        <Text variant="secondary">{t('neris.settings.introduction')}</Text>
        <TextField
          control={control}
          name="nerisId"
          label={t('neris.settings.nerisId')}
          hint={t('neris.settings.nerisIdHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="defaultCity"
          label={t('neris.settings.defaultCity')}
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="defaultState"
          label={t('neris.settings.defaultState')}
          hint={t('neris.settings.defaultsHint')}
          options={toSelectOptions(catalog.lists.states)}
        />
      </Section>
      {settings && (
        <>
          <RowGroup>
            <NerisExportRow />
          </RowGroup>
          <Button
            variant="outline"
            color="danger"
            label={t('neris.settings.disable')}
            onPress={disableSheet.open}
          />
        </>
      )}
      <Text variant="caption" className="px-4 text-center">
        {t('neris.settings.format', { version: catalog.schemaVersion })} {catalog.credit}
      </Text>
      <ConfirmSheet
        isDestructive
        title={t('neris.settings.disableTitle')}
        message={t('neris.settings.disableMessage')}
        confirmLabel={t('neris.settings.disable')}
        onConfirm={disableNeris}
        {...disableSheet.props}
      />
    </FormScreen>
  );
}

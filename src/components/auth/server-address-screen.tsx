import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createApiClient } from '@/api/client';
import { checkHealth } from '@/api/health';
import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useServices } from '@/hooks/common/use-services';
import { useServerUrl } from '@/hooks/session/use-account';
import { buildServerAddressSchema } from '@/lib/auth-forms';
import { formatServerUrl } from '@/lib/server-url';
import { t } from '@/translations';

export function ServerAddressScreen() {
  const leaveScreen = useLeaveScreen();
  const { adapters, preferences } = useServices();
  const form = useForm({
    resolver: zodResolver(buildServerAddressSchema(adapters.serverPolicy)),
    defaultValues: { address: formatServerUrl(useServerUrl() ?? '') },
  });

  const submitForm = useFormSubmit(form, async ({ address }) => {
    try {
      await checkHealth(createApiClient({ serverUrl: address, httpAdapter: adapters.httpAdapter }));
    } catch {
      form.setError('address', { message: t('auth.server.unreachable') });
      return;
    }
    preferences.setState({ customServerUrl: address });
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('auth.server.title')}
      control={form.control}
      submitLabel={t('auth.server.connect')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={form.control}
          name="address"
          label={t('auth.server.address')}
          hint={t('auth.server.hint')}
          placeholder={t('auth.server.placeholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </Section>
    </FormScreen>
  );
}

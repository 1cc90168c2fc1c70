import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Section } from '@/components/common/section';
import { DateField } from '@/components/forms/date-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { SuggestedTextField } from '@/components/forms/suggested-text-field';
import { PhotoField } from '@/components/media/photo-field';
import { MemberField } from '@/components/members/member-field';
import { Button } from '@/components/ui/button';
import { useCertificationSuggestions } from '@/hooks/certifications/use-certifications';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { certificationFormSchema, type CertificationFormValues } from '@/lib/certification-form';
import { t } from '@/translations';

import { ExpiryField } from './expiry-field';

interface CertificationFormProps {
  title: string;
  submitLabel: string;
  /** The name of a holder who cannot be changed. Without it, the form has a member field. */
  holderName?: string;
  notice?: ReactNode;
  /** A change replaces the fields that the user has not edited. */
  baseValues: CertificationFormValues;
  /** Called once the server has the photo. */
  onSubmit: (values: CertificationFormValues) => Promise<void>;
  /** Adds a second button, which calls this in place of `onSubmit`. */
  onSubmitAndRepeat?: (values: CertificationFormValues) => Promise<void>;
}

export function CertificationForm({
  holderName,
  notice,
  baseValues,
  onSubmit,
  onSubmitAndRepeat,
  ...screenProps
}: CertificationFormProps) {
  const { mediaUploads } = useDepartmentServices();
  const { data: suggestions } = useCertificationSuggestions();
  const form = useForm<CertificationFormValues, unknown>({
    resolver: zodResolver(certificationFormSchema),
    values: baseValues,
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;
  const waitForPhoto = (values: CertificationFormValues) =>
    mediaUploads.waitForUploads([values.photoKey]).then(() => values);
  const submitForm = useFormSubmit(form, (values) => waitForPhoto(values).then(onSubmit));
  const submitAndRepeat = useFormSubmit(form, (values) =>
    waitForPhoto(values).then(onSubmitAndRepeat),
  );

  return (
    <FormScreen subtitle={holderName} control={control} onSubmit={submitForm} {...screenProps}>
      {notice}
      <Section>
        {holderName === undefined && (
          <MemberField
            control={control}
            name="memberId"
            label={t('certifications.fields.holder')}
          />
        )}
        <SuggestedTextField
          control={control}
          name="name"
          label={t('certifications.fields.name')}
          placeholder={t('certifications.form.namePlaceholder')}
          suggestions={suggestions?.names ?? []}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SuggestedTextField
          control={control}
          name="issuer"
          label={t('certifications.fields.issuer')}
          placeholder={t('certifications.form.issuerPlaceholder')}
          suggestions={suggestions?.issuers ?? []}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
      <Section>
        <DateField control={control} name="issuedOn" label={t('certifications.fields.issuedOn')} />
        <ExpiryField form={form} />
      </Section>
      <PhotoField control={control} name="photoKey" label={t('certifications.fields.photo')} />
      {onSubmitAndRepeat && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('certifications.form.repeat')}
          isDisabled={form.formState.isSubmitting}
          onPress={submitAndRepeat}
        />
      )}
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { useForm } from 'react-hook-form';

import { ListRow, RowGroup } from '@/components/common/list-row';
import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { OwnNameField } from '@/components/forms/typed-text-fields';
import { IconTile } from '@/components/ui/icon-tile';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useMembership } from '@/hooks/departments/use-department';
import { useMemberActions } from '@/hooks/members/use-member-actions';
import { profileSchema } from '@/lib/account-forms';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { describeMember } from '@/lib/members';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function ProfileScreen() {
  const leaveScreen = useLeaveScreen();
  const { department, member } = useMembership();
  const { updateOwnProfile } = useMemberActions();
  const profile = { name: member.name, phone: member.phone };
  const form = useForm({
    resolver: zodResolver(profileSchema),
    values: { ...profile, phone: profile.phone ?? '' },
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const submitForm = useFormSubmit(form, async (values) => {
    const changes = pickChangedFields(profile, values);
    if (hasChanges(changes)) await updateOwnProfile(changes);
    showToast(t('common.saved'));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('settings.profile.title')}
      control={form.control}
      submitLabel={t('common.saveChanges')}
      onSubmit={submitForm}
    >
      <Section>
        <OwnNameField control={form.control} name="name" />
        <TextField
          control={form.control}
          name="phone"
          label={t('members.phone')}
          hint={t('settings.profile.phoneHint', { department: department.name })}
          inputMode="tel"
          autoComplete="tel"
        />
      </Section>
      <RowGroup>
        <ListRow
          hasChevron
          title={t('settings.profile.record')}
          subtitle={describeMember(member)}
          leading={<IconTile icon={IdCard} />}
          onPress={() => router.navigate(`/members/${member.id}`)}
        />
      </RowGroup>
    </FormScreen>
  );
}

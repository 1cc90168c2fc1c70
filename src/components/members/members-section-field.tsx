import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Section } from '@/components/common/section';
import { type BoundFieldProps, Field } from '@/components/forms/field';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useRoster } from '@/hooks/members/use-roster';
import { t } from '@/translations';

import { MultiMemberPicker } from './member-picker';

const MAX_PREVIEWED_MEMBERS = 12;

interface MembersSectionFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  string[]
> {
  pickerToolbar?: ReactNode;
}

/** A card that holds a list of member ids, such as a report's personnel. */
export function MembersSectionField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  pickerToolbar,
}: MembersSectionFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const picker = useDisclosure();
  const memberIds: string[] = value;

  return (
    <Section
      title={label}
      accessory={
        <Button
          variant="link"
          className="-my-3 -mr-2"
          label={t(memberIds.length === 0 ? 'common.add' : 'common.edit')}
          onPress={picker.open}
        />
      }
    >
      <Field hint={hint} error={fieldState.error?.message} focusRef={ref}>
        <MemberSummary memberIds={memberIds} />
      </Field>
      <MultiMemberPicker
        title={label}
        selectedIds={memberIds}
        onChange={onChange}
        toolbar={pickerToolbar}
        {...picker.props}
      />
    </Section>
  );
}

function MemberSummary({ memberIds }: { memberIds: string[] }) {
  const { data: roster = [] } = useRoster();
  const ids = new Set(memberIds);
  const members = roster.filter(({ id }) => ids.has(id)).slice(0, MAX_PREVIEWED_MEMBERS);
  const names = members.map((member) => member.name);
  if (names.length > 0 && names.length < ids.size) names.push('…');

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        {members.map((member) => (
          <Avatar key={member.id} name={member.name} />
        ))}
        <Text variant="secondary">{t('members.count', { count: ids.size })}</Text>
      </View>
      {names.length > 0 && <Text variant="secondary">{names.join(', ')}</Text>}
    </View>
  );
}

import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { QueryFallback } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { type BoundFieldProps, Field } from '@/components/forms/field';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import type { ApparatusReference } from '@/lib/apparatus';
import { listApparatusChoices } from '@/lib/apparatus-choices';
import { toggleId } from '@/lib/selection';
import { t } from '@/translations';

import { ApparatusPicker } from './apparatus-picker';

interface ApparatusSectionFieldProps<Values extends FieldValues> extends BoundFieldProps<
  Values,
  string[]
> {
  /** The apparatus already on the incident or the report. Each has a chip, even if removed. */
  referencedApparatus: ApparatusReference[];
}

/** A card of chips that holds a list of apparatus ids. A picker offers those without a chip. */
export function ApparatusSectionField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  referencedApparatus,
}: ApparatusSectionFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const picker = useDisclosure();
  const fleet = useFleet();
  const selectedIds: string[] = value;
  const choices = listApparatusChoices(fleet.data ?? [], referencedApparatus, selectedIds);
  const hasMoreChoices = fleet.data?.some(({ id }) => !choices.some((choice) => choice.id === id));

  function renderChoices() {
    if (choices.length === 0 && !fleet.data) return <QueryFallback isCompact query={fleet} />;
    if (choices.length === 0) {
      return (
        <Text variant="secondary">
          {t(hasMoreChoices ? 'apparatus.picker.noneSelected' : 'apparatus.picker.emptyMessage')}
        </Text>
      );
    }
    return (
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {choices.map((choice) => (
          <Chip
            key={choice.id}
            role="checkbox"
            label={choice.label}
            isSelected={selectedIds.includes(choice.id)}
            onPress={() => onChange(toggleId(selectedIds, choice.id))}
          />
        ))}
      </View>
    );
  }

  return (
    <Section
      title={label}
      accessory={
        hasMoreChoices && (
          <Button
            variant="link"
            className="-my-3 -mr-2"
            label={t('apparatus.picker.open')}
            onPress={picker.open}
          />
        )
      }
    >
      <Field hint={hint} error={fieldState.error?.message} focusRef={ref}>
        {renderChoices()}
      </Field>
      <ApparatusPicker
        title={label}
        headerAction={<Button label={t('common.done')} onPress={picker.props.onClose} />}
        selectedIds={selectedIds}
        onChange={onChange}
        {...picker.props}
      />
    </Section>
  );
}

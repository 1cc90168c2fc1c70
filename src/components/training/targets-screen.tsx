import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import type { TrainingCategory, TrainingTargets } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useTrainingTargets } from '@/hooks/training/use-training';
import { useTrainingActions } from '@/hooks/training/use-training-actions';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { TRAINING_CATEGORIES } from '@/lib/training';
import {
  buildTargetsValues,
  ISO_TRAINING_TARGETS,
  type TargetsFormInput,
  targetsFormSchema,
} from '@/lib/training-forms';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** Fits the longest category name at the default text size. */
const FIELD_MIN_WIDTH = 74;
const DESIGNATION_CATEGORIES: TrainingCategory[] = ['officer', 'driver'];
const GENERAL_CATEGORIES = TRAINING_CATEGORIES.filter(
  (category) => !DESIGNATION_CATEGORIES.includes(category),
);

export function TargetsScreen() {
  return (
    <QueryScreen title={t('training.targets.title')} query={useTrainingTargets()}>
      {(targets) => <TargetsForm targets={targets} />}
    </QueryScreen>
  );
}

function TargetsForm({ targets }: { targets: TrainingTargets }) {
  const leaveScreen = useLeaveScreen();
  const { fontScale } = useWindowDimensions();
  const { updateTargets } = useTrainingActions();
  const form = useForm<TargetsFormInput, unknown, TrainingTargets>({
    resolver: zodResolver(targetsFormSchema),
    // The form opens on cached targets. The refetch updates each field that has not been edited.
    values: buildTargetsValues(targets),
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const submitForm = useFormSubmit(form, async (values) => {
    const changes = pickChangedFields(targets, values);
    if (hasChanges(changes)) await updateTargets(changes);
    showToast(t('common.saved'));
    leaveScreen();
  });

  function fillIsoTargets() {
    const values = buildTargetsValues(ISO_TRAINING_TARGETS);
    for (const category of TRAINING_CATEGORIES) {
      form.setValue(category, values[category], { shouldDirty: true, shouldValidate: true });
    }
  }

  const renderFields = (categories: TrainingCategory[]) => (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
      {categories.map((category) => (
        <View
          key={category}
          className="w-1/2 px-1.5"
          style={{ minWidth: FIELD_MIN_WIDTH * fontScale }}
        >
          <TextField
            selectTextOnFocus
            control={form.control}
            name={category}
            label={t(`training.categories.${category}`)}
            placeholder={t('training.targets.placeholder')}
            inputMode="decimal"
            trailing={<Text className="pr-3 text-muted">{t('training.targets.unit')}</Text>}
          />
        </View>
      ))}
    </View>
  );

  return (
    <FormScreen
      title={t('training.targets.title')}
      control={form.control}
      submitLabel={t('common.saveChanges')}
      onSubmit={submitForm}
    >
      <Section title={t('training.targets.everyMember')}>
        <Text variant="secondary">{t('training.targets.explanation')}</Text>
        {renderFields(GENERAL_CATEGORIES)}
      </Section>
      <Section title={t('training.targets.designatedMembers')}>
        <Text variant="secondary">{t('training.targets.designatedHint')}</Text>
        {renderFields(DESIGNATION_CATEGORIES)}
      </Section>
      <Button
        variant="outline"
        icon={RotateCcw}
        label={t('training.targets.useDefaults')}
        onPress={fillIsoTargets}
      />
      <Text variant="secondary" className="text-center">
        {t('training.targets.defaultsHint')}
      </Text>
    </FormScreen>
  );
}

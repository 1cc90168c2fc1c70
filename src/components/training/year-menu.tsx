import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { OptionSheet } from '@/components/common/option-sheet';
import { Chip } from '@/components/ui/chip';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useCurrentYear } from '@/hooks/training/use-training';
import { t } from '@/translations';

const YEAR_COUNT = 7;

/** A chip that picks the current year or an earlier one. */
export function YearMenu({ year, onChange }: { year: number; onChange: (year: number) => void }) {
  const currentYear = useCurrentYear();
  const sheet = useDisclosure();
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => String(currentYear - index));

  return (
    <>
      <Chip
        isSelected
        role="button"
        label={String(year)}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('training.hours.year')}
        options={years.map((value) => ({ value, label: value }))}
        value={String(year)}
        onChange={(value) => onChange(Number(value))}
        {...sheet.props}
      />
    </>
  );
}

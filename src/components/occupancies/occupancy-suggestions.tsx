import Link from 'lucide-react-native/icons/link';
import { useEffect, useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { Occupancy } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { Notice } from '@/components/common/notice';
import { ScrollAnchor } from '@/components/forms/field';
import { Text } from '@/components/ui/text';
import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useOccupancySuggestions } from '@/hooks/occupancies/use-occupancies';
import { formatCoordinates, getCoordinates } from '@/lib/coordinates';
import type { IncidentFormInput, IncidentFormOutput } from '@/lib/incident-form';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

const MIN_SEARCH_LENGTH = 2;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface OccupancySuggestionsProps {
  form: UseFormReturn<IncidentFormInput, unknown, IncidentFormOutput>;
}

/** Suggests occupancies for a typed address. Choosing one sets the link and the coordinates. */
export function OccupancySuggestions({ form }: OccupancySuggestionsProps) {
  const address = useWatch({ control: form.control, name: 'address' });
  const { defaultValues, dirtyFields } = useFormState({ control: form.control });
  const [selected, setSelected] = useState<Occupancy | null>(null);
  const search = useDebouncedValue(address.trim());
  const isSearching =
    !selected &&
    Boolean(dirtyFields.address) &&
    search !== defaultValues?.address &&
    search.length >= MIN_SEARCH_LENGTH;
  const suggestions = useOccupancySuggestions(search, { enabled: isSearching });

  // An edited address may be another building, so it keeps neither the link nor its coordinates.
  useEffect(() => {
    if (!selected) return;
    return form.subscribe({
      name: 'address',
      formState: { values: true },
      callback({ values }) {
        if (values.occupancyId !== selected.id || values.address.trim() === selected.address)
          return;
        setSelected(null);
        form.setValue('occupancyId', undefined, { shouldDirty: true });
        if (values.coordinates === formatCoordinates(getCoordinates(selected)))
          form.setValue('coordinates', '', EDIT_OPTIONS);
      },
    });
  }, [form, selected]);

  function selectOccupancy(occupancy: Occupancy) {
    const coordinates = getCoordinates(occupancy);
    form.setValue('address', occupancy.address, EDIT_OPTIONS);
    form.setValue('occupancyId', occupancy.id, { shouldDirty: true });
    if (coordinates) form.setValue('coordinates', formatCoordinates(coordinates), EDIT_OPTIONS);
    setSelected(occupancy);
  }

  if (selected)
    return (
      <Notice
        tone="primary"
        icon={Link}
        title={t('occupancies.link.linked', { name: selected.name })}
      />
    );
  if (suggestions.length === 0) return null;

  return (
    <View className="gap-1.5">
      {/* Moves the address field to the top, so that the keyboard does not cover the rows. */}
      <ScrollAnchor className="-top-16" />
      <Text variant="caption">{t('occupancies.link.suggestions')}</Text>
      <RowGroup>
        {suggestions.map((occupancy) => (
          <ListRow
            key={occupancy.id}
            title={occupancy.address}
            subtitle={joinDetails(occupancy.name, occupancy.hasPrePlan && t('prePlans.title'))}
            onPress={() => selectOccupancy(occupancy)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

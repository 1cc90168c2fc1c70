import { useState } from 'react';

import type { ImportTypeValue, IncidentType } from '@/api/schema';
import { NoResults } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { OptionSheet } from '@/components/common/option-sheet';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Badge } from '@/components/ui/badge';
import { INCIDENT_TYPE_OPTIONS } from '@/lib/incidents';
import { filterBySearch } from '@/lib/text';
import { t } from '@/translations';

import { type PreviewStepProps, StepHeading } from './step-layout';

const MAX_VALUES_WITHOUT_SEARCH = 9;

export function TypesStep({ wizard, preview }: PreviewStepProps) {
  const [search, setSearch] = useState('');
  const [editedRow, setEditedRow] = useState<ImportTypeValue>();
  const typeMapping = wizard.pendingChanges?.typeMapping ?? {};
  // A file's value can be the name of an `Object.prototype` property.
  const typesByValue = new Map(Object.entries(typeMapping));
  const rows = filterBySearch(preview.typeValues, search, ({ value }) => value).map((row) => ({
    ...row,
    id: row.value,
    type: typesByValue.get(row.value) ?? row.type,
  }));

  function selectType(value: string, type: IncidentType | null) {
    if (type) wizard.editSettings({ typeMapping: { ...typeMapping, [value]: type } });
  }

  return (
    <>
      <PagedList
        query={{ data: rows, error: null, refetch: () => Promise.resolve() }}
        emptyState={<NoResults />}
        header={
          <ContentColumn className="gap-3 pt-3">
            <StepHeading step="types" />
            {preview.typeValues.length > MAX_VALUES_WITHOUT_SEARCH && (
              <SearchField label={t('imports.types.search')} value={search} onChange={setSearch} />
            )}
          </ContentColumn>
        }
        renderItem={(row) => (
          <ListRow
            hasChevron
            title={row.value}
            subtitle={t('imports.rowCount', { count: row.rowCount })}
            status={
              <Badge
                icon={INCIDENT_TYPE_ICONS[row.type]}
                tone={row.type === 'other' ? 'neutral' : 'primary'}
                label={t(`incidents.types.${row.type}`)}
              />
            }
            onPress={() => setEditedRow(row)}
          />
        )}
      />
      {editedRow && (
        <OptionSheet
          isOpen
          title={editedRow.value}
          options={INCIDENT_TYPE_OPTIONS}
          value={editedRow.type}
          onChange={(type) => selectType(editedRow.value, type)}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </>
  );
}

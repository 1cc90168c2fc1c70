import { EXPORT_LISTS, type ExportList } from '@/api/exports';
import type { EntityType } from '@/api/schema';
import { ENTITY_TYPE_ICONS } from '@/components/activity/entity-types';
import { RowGroup } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useListExport } from '@/hooks/exports/use-exports';
import { t } from '@/translations';

import { DownloadRow } from './download-row';

const ENTITY_TYPES_BY_LIST: Record<ExportList, EntityType> = {
  incidents: 'incident',
  members: 'member',
  apparatus: 'apparatus',
  training: 'training_session',
  certifications: 'certification',
  occupancies: 'occupancy',
  inspections: 'inspection',
  activity: 'note',
};

export function ListExportsScreen() {
  return (
    <Screen title={t('exports.lists.title')} subtitle={t('exports.lists.summary')}>
      <ScrollContent>
        <RowGroup>
          {EXPORT_LISTS.map((list) => (
            <ListExportRow key={list} list={list} />
          ))}
        </RowGroup>
        <Text variant="secondary">{t('exports.lists.filterHint')}</Text>
      </ScrollContent>
    </Screen>
  );
}

function ListExportRow({ list }: { list: ExportList }) {
  return (
    <DownloadRow
      title={t(`exports.lists.names.${list}`)}
      leading={<IconTile icon={ENTITY_TYPE_ICONS[ENTITY_TYPES_BY_LIST[list]]} tone="primary" />}
      download={useListExport({ list })}
    />
  );
}

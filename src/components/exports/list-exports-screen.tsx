import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';

import { EXPORT_LISTS, type ExportList } from '@/api/exports';
import { ENTITY_TYPE_ICONS } from '@/components/activity/entity-types';
import { RowGroup } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useListExport } from '@/hooks/exports/use-exports';
import { t } from '@/translations';

import { DownloadRow } from './download-row';

const LIST_ICONS: Record<ExportList, LucideIcon> = {
  incidents: ENTITY_TYPE_ICONS.incident,
  members: ENTITY_TYPE_ICONS.member,
  apparatus: ENTITY_TYPE_ICONS.apparatus,
  training: ENTITY_TYPE_ICONS.training_session,
  'training-hours': Clock,
  certifications: ENTITY_TYPE_ICONS.certification,
  occupancies: ENTITY_TYPE_ICONS.occupancy,
  inspections: ENTITY_TYPE_ICONS.inspection,
  'follow-ups': CalendarClock,
  activity: History,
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
      leading={<IconTile icon={LIST_ICONS[list]} tone="primary" />}
      download={useListExport({ list })}
    />
  );
}

import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { View } from 'react-native';

import type { ActivityEntry } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/common/use-layout';
import { useMembership, useTimeZone } from '@/hooks/departments/use-department';
import { describeActivity, getActivityRoute } from '@/lib/activity';
import { formatDateTime, formatTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ENTITY_TYPE_ICONS } from './entity-types';

const NOTE_PREVIEW_LINE_COUNT = 4;

interface ActivityRowProps {
  entry: ActivityEntry;
  /** For a list that has no day headings. */
  showsDate?: boolean;
}

export const ActivityRow = memo(function ActivityRow({ entry, showsDate }: ActivityRowProps) {
  const { permissions, department } = useMembership();
  const isNarrow = useIsNarrowLayout();
  // Holds the entry itself, because the list can recycle this row while the sheet is open.
  const [openNote, setOpenNote] = useState<ActivityEntry>();
  const route = getActivityRoute(entry, permissions);
  const isNote = entry.note !== null;
  const canOpen = Boolean(route) || isNote;
  const Container = canOpen ? Pressable : View;
  const openRecord = () => (route ? router.navigate(route) : setOpenNote(entry));
  // A newer server can send an entity type that this version does not know.
  const icon = ENTITY_TYPE_ICONS[entry.entityType] ?? ENTITY_TYPE_ICONS.department;

  return (
    <>
      <Container onPress={canOpen ? openRecord : undefined} className="flex-row gap-3 px-4 py-3">
        <IconTile icon={icon} tone={isNote ? 'primary' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <Text>
            <Text variant="strong">{entry.actorName}</Text> {describeActivity(entry)}
          </Text>
          {isNote && (
            <View className="my-1 border-l-2 border-primary pl-3">
              <Text numberOfLines={NOTE_PREVIEW_LINE_COUNT} className="text-neutral">
                {entry.note}
              </Text>
            </View>
          )}
          <Text variant="secondary">
            {(showsDate ? formatDateTime : formatTime)(entry.at, department.timeZone)}
          </Text>
        </View>
        {canOpen && !isNarrow && (
          <View className="self-center">
            <Icon as={ChevronRight} color="muted" />
          </View>
        )}
      </Container>
      {openNote && <NoteSheet entry={openNote} onClose={() => setOpenNote(undefined)} />}
    </>
  );
});

function NoteSheet({ entry, onClose }: { entry: ActivityEntry; onClose: () => void }) {
  const time = formatDateTime(entry.at, useTimeZone());
  return (
    <Sheet isOpen title={t('activity.note.title')} onClose={onClose}>
      <View className="gap-2 px-4">
        <Text variant="secondary">{joinDetails(entry.actorName, time)}</Text>
        <Text selectable>{entry.note}</Text>
      </View>
    </Sheet>
  );
}

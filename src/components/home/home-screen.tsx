import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Fab } from '@/components/common/fab';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { GroupHeading } from '@/components/common/section';
import { IncidentCard } from '@/components/incidents/incident-card';
import { SearchButton } from '@/components/search/search-button';
import { HomeStationFilter } from '@/components/stations/home-station-filter';
import { Button } from '@/components/ui/button';
import { useIsWideLayout } from '@/hooks/common/use-layout';
import { usePreference } from '@/hooks/common/use-services';
import { useMembership, usePermission, useToday } from '@/hooks/departments/use-department';
import { useIncidentCalendar, useIncidentList } from '@/hooks/incidents/use-incident-calendar';
import { useIncidentsInProgress, useInProgressCount } from '@/hooks/incidents/use-incidents';
import { useStationFilter } from '@/hooks/stations/use-station-filter';
import { type AgendaRow, buildAgendaRows, getAgendaRange, getGridRange } from '@/lib/calendar';
import { formatDayHeading } from '@/lib/dates';
import { filterLiveIncidents } from '@/lib/stations';
import { t } from '@/translations';

import { IncidentCalendar } from './incident-calendar';
import { LiveIncidents } from './live-incidents';
import { NoIncidents } from './no-incidents';

export function HomeScreen() {
  const { department } = useMembership();
  const canDispatch = usePermission('dispatch_incidents');
  const today = useToday();
  const [preferredView, setPreferredView] = usePreference('calendarView');
  // Null follows today, so a screen that stays open moves on at midnight.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? today;
  const selectDate = useCallback(
    (date: string) => setPickedDate(date === today ? null : date),
    [today],
  );

  const { stationId } = useStationFilter();
  const inProgress = useInProgressCount();
  const liveCount = inProgress.data;
  const hasLiveCount = liveCount !== undefined;
  const calendar = useIncidentCalendar({
    ...getGridRange(preferredView ?? 'month', selectedDate),
    stationId,
  });
  const agenda = useIncidentList({
    ...getAgendaRange(preferredView ?? 'month', selectedDate),
    stationId,
  });
  const days = calendar.data?.days ?? [];
  const isNewDepartment = calendar.data?.hasIncidents === false && liveCount === 0;
  // An empty month grid would push the empty state off the screen.
  const view = preferredView ?? (isNewDepartment ? 'week' : 'month');
  const rows = agenda.data && buildAgendaRows(agenda.data, selectedDate, department.timeZone);
  // Until the incidents in progress have loaded, a calendar alone would suggest that there are none.
  const listQuery = hasLiveCount
    ? { ...agenda, data: isNewDepartment ? [] : rows }
    : { data: undefined, error: inProgress.error };
  const refetchAll = () =>
    Promise.all([inProgress.refetch(), calendar.refetch(), agenda.refetch()]);

  function renderRow(row: AgendaRow) {
    if (row.kind === 'incident') return <IncidentCard incident={row.incident} />;
    const count = days.find(({ date }) => date === row.date)?.incidentCount ?? 0;
    return (
      <GroupHeading
        title={formatDayHeading(row.date, today)}
        detail={calendar.data && t('incidents.count', { count })}
      />
    );
  }

  return (
    <Screen
      navigation="menu"
      title={department.name}
      subtitle={hasLiveCount ? t('home.callsInProgress', { count: liveCount }) : undefined}
      actions={
        <>
          {selectedDate !== today && (
            <Button
              variant="link"
              className="px-3"
              label={t('common.today')}
              onPress={() => setPickedDate(null)}
            />
          )}
          <SearchButton />
        </>
      }
    >
      <PagedList
        layout="cards"
        query={{ ...listQuery, refetch: refetchAll }}
        renderItem={renderRow}
        getItemType={(row) => row.kind}
        emptyState={<NoIncidents />}
        header={
          hasLiveCount && (
            <>
              <IncidentsInProgress stationId={stationId} />
              <IncidentCalendar
                view={view}
                onChangeView={setPreferredView}
                today={today}
                selectedDate={selectedDate}
                days={days}
                onSelectDate={selectDate}
              />
            </>
          )
        }
      />
      {canDispatch && !isNewDepartment && (
        <Fab label={t('incidents.new')} onPress={() => router.navigate('/incidents/new')} />
      )}
    </Screen>
  );
}

/** Has its own subscription, so that a status change does not render the calendar and the list. */
function IncidentsInProgress({ stationId }: { stationId: string | null }) {
  const isWide = useIsWideLayout();
  const { data: incidents = [] } = useIncidentsInProgress();
  const visibleIncidents = filterLiveIncidents(incidents, stationId);

  return (
    <>
      <HomeStationFilter hiddenCount={incidents.length - visibleIncidents.length} />
      {visibleIncidents.length > 0 ? (
        <LiveIncidents incidents={visibleIncidents} />
      ) : (
        isWide && <View className="h-3" />
      )}
    </>
  );
}

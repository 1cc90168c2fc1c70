import Building from 'lucide-react-native/icons/building';
import Unlink from 'lucide-react-native/icons/unlink';
import { Fragment, useState } from 'react';

import type { IncidentDetail } from '@/api/schema';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { EmptyState, NoResults } from '@/components/common/empty-state';
import { RowGroup } from '@/components/common/list-row';
import { useLeaveScreen } from '@/components/common/navigation';
import { PagedList } from '@/components/common/paged-list';
import { QueryScreen } from '@/components/common/query-content';
import { ContentColumn, Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { GroupHeading } from '@/components/common/section';
import { SelectableRow } from '@/components/common/selectable-row';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useIncidentActions } from '@/hooks/incidents/use-incident-actions';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { useOccupancyList } from '@/hooks/occupancies/use-occupancies';
import { useSearchText } from '@/hooks/search/use-search-text';
import type { OccupancySummary } from '@/lib/occupancies';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/** Lets a dispatcher link an incident to another occupancy, or to none. */
export function LinkOccupancyScreen({ incidentId }: { incidentId: string }) {
  const { query } = useIncident(incidentId);
  return (
    <QueryScreen title={t('occupancies.link.action')} query={query}>
      {(incident) => <OccupancyPicker incident={incident} />}
    </QueryScreen>
  );
}

function OccupancyPicker({ incident }: { incident: IncidentDetail }) {
  const leaveScreen = useLeaveScreen();
  const { updateIncident } = useIncidentActions();
  const { search, searchFieldProps } = useSearchText();
  const [candidate, setCandidate] = useState<OccupancySummary | null>(null);
  const unlinkSheet = useDisclosure();
  const query = useOccupancyList({ search });

  async function saveLink(occupancy: OccupancySummary | null) {
    await updateIncident(incident.id, { occupancyId: occupancy?.id ?? null });
    showToast(
      occupancy
        ? t('occupancies.link.linked', { name: occupancy.name })
        : t('occupancies.link.unlinked'),
    );
    leaveScreen();
  }

  const renderOption = (occupancy: OccupancySummary) => (
    <SelectableRow
      role="radio"
      isSelected={occupancy.id === incident.occupancyId}
      title={occupancy.address}
      subtitle={occupancy.name}
      onPress={() => setCandidate(occupancy)}
    />
  );

  return (
    <Screen
      title={t('occupancies.link.action')}
      subtitle={joinDetails(incident.number, incident.address)}
    >
      <ContentColumn className="pb-1 pt-3">
        <SearchField label={t('occupancies.search')} {...searchFieldProps} />
      </ContentColumn>
      <PagedList
        key={search}
        query={query}
        renderItem={renderOption}
        header={
          !search &&
          incident.occupancies.length > 0 && (
            <ContentColumn className="gap-3 pt-2">
              <GroupHeading title={t('occupancies.link.current')} />
              <RowGroup>
                {incident.occupancies.map(({ occupancyId: id, name, address }) => (
                  <Fragment key={id}>{renderOption({ id, name, address })}</Fragment>
                ))}
              </RowGroup>
              {incident.occupancyId !== null && (
                <Button
                  variant="outline"
                  icon={Unlink}
                  label={t('occupancies.link.unlink')}
                  onPress={unlinkSheet.open}
                />
              )}
              <GroupHeading title={t('occupancies.link.others')} />
            </ContentColumn>
          )
        }
        emptyState={
          !search ? (
            <EmptyState
              icon={Building}
              title={t('occupancies.empty.title')}
              message={t('occupancies.empty.message')}
            />
          ) : (
            <NoResults />
          )
        }
      />
      {candidate && (
        <ConfirmSheet
          isOpen
          onClose={() => setCandidate(null)}
          title={t('occupancies.link.confirmTitle', { name: candidate.name })}
          message={t('occupancies.link.confirmMessage', { address: candidate.address })}
          confirmLabel={t('occupancies.link.confirm')}
          onConfirm={() => saveLink(candidate)}
        />
      )}
      <ConfirmSheet
        isDestructive
        title={t('occupancies.link.unlinkTitle')}
        message={t('occupancies.link.unlinkMessage', { address: incident.address })}
        confirmLabel={t('occupancies.link.unlink')}
        onConfirm={() => saveLink(null)}
        {...unlinkSheet.props}
      />
    </Screen>
  );
}

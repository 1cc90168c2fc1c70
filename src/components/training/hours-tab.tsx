import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { View } from 'react-native';

import type { MemberTrainingHours } from '@/api/schema';
import { NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { FilterBar } from '@/components/common/filter-bar';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { StationFilter } from '@/components/stations/station-filter';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { usePermission } from '@/hooks/departments/use-department';
import { useSearchText } from '@/hooks/search/use-search-text';
import { useStationFilterState } from '@/hooks/stations/use-station-filter';
import { useCurrentYear, useTrainingHours } from '@/hooks/training/use-training';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { CategoryGrid, ProgressBadge } from './hours-progress';
import { YearMenu } from './year-menu';

export function HoursTab() {
  const canManage = usePermission('manage_training');
  const [year, setYear] = useState(useCurrentYear());
  const { search, searchFieldProps, clearSearch } = useSearchText();
  const [stationId, setStationId] = useStationFilterState();
  const query = useTrainingHours({ year, search, stationId });

  function clearFilters() {
    clearSearch();
    setStationId(null);
  }

  return (
    <>
      <PagedList
        layout="cards"
        query={{ ...query, data: query.data?.map((row) => ({ id: row.memberId, ...row })) }}
        renderItem={(progress) => <MemberHoursCard progress={progress} />}
        emptyState={<NoResults onClear={clearFilters} />}
        header={
          <ContentColumn className="gap-3 pt-3">
            {canManage && (
              <SearchField
                label={t('training.hours.search')}
                {...searchFieldProps}
                accessory={
                  <ExportButton list="training-hours" filters={{ year, search, stationId }} />
                }
              />
            )}
            <FilterBar>
              <YearMenu year={year} onChange={setYear} />
              {canManage && <StationFilter value={stationId} onChange={setStationId} />}
            </FilterBar>
          </ContentColumn>
        }
      />
      {canManage && Boolean(query.data?.length) && (
        <Fab
          icon={Target}
          label={t('training.targets.edit')}
          onPress={() => router.navigate('/training/targets')}
        />
      )}
    </>
  );
}

function MemberHoursCard({ progress }: { progress: MemberTrainingHours }) {
  const { memberId, memberName, rank, totalHours, year } = progress;
  return (
    <Card>
      <Pressable onPress={() => router.navigate(`/training/members/${memberId}?year=${year}`)}>
        <ListRow
          title={memberName}
          subtitle={joinDetails(t('training.hourCount', { count: totalHours }), rank)}
          leading={<Avatar name={memberName} />}
          status={<ProgressBadge progress={progress} />}
        />
        <View className="px-4 pb-4">
          <CategoryGrid progress={progress} />
        </View>
      </Pressable>
    </Card>
  );
}

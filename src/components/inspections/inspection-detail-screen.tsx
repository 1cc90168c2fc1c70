import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';

import type { Inspection } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { LabeledValue, Section } from '@/components/common/section';
import { PhotoGrid } from '@/components/media/photo-grid';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/departments/use-department';
import { useUnfinishedInspections } from '@/hooks/inspections/use-inspection-drafts';
import { useInspection } from '@/hooks/inspections/use-inspections';
import { formatDate } from '@/lib/dates';
import { hasOpenFollowUp, splitViolations } from '@/lib/inspections';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { FollowUpBadge, InspectionPendingMarker, InspectionResultBadge } from './inspection-badges';
import { InspectionFooter } from './inspection-footer';
import { InspectionMenu } from './inspection-menu';
import { InspectionDraftNotice } from './inspection-notices';

export function InspectionDetailScreen({ id }: { id: string }) {
  const query = useInspection(id);
  const draft = useUnfinishedInspections().find(({ record }) => record.id === id);

  return (
    <QueryScreen title={t('inspections.title')} query={query}>
      {(inspection) => (
        <Screen
          title={t(
            inspection.previousInspectionId ? 'inspections.followUp.title' : 'inspections.title',
          )}
          subtitle={inspection.occupancyName}
          actions={
            inspection.canEdit && (
              <InspectionMenu inspection={inspection} isQueued={query.isQueued} />
            )
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            {draft && <InspectionDraftNotice draft={draft} />}
            <InspectionSummaryCard inspection={inspection} />
            <ViolationsSection violations={splitViolations(inspection.violations)} />
            {inspection.photoKeys.length > 0 && (
              <Section title={t('inspections.form.photos')}>
                <PhotoGrid photoKeys={inspection.photoKeys} />
              </Section>
            )}
            <RowGroup>
              {inspection.previousInspectionId !== null && (
                <LinkedInspectionRow
                  id={inspection.previousInspectionId}
                  title={t('inspections.earlier')}
                />
              )}
              {inspection.nextInspectionId !== null && (
                <LinkedInspectionRow
                  id={inspection.nextInspectionId}
                  title={t('inspections.followUp.title')}
                />
              )}
              <ListRow
                hasChevron
                title={inspection.occupancyAddress}
                subtitle={inspection.occupancyName}
                leading={<IconTile icon={Building} />}
                onPress={() => router.navigate(`/occupancies/${inspection.occupancyId}`)}
              />
            </RowGroup>
          </ScrollContent>
          <InspectionFooter inspection={inspection} isQueued={query.isQueued} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function InspectionSummaryCard({ inspection }: { inspection: Inspection }) {
  const today = useToday();
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap gap-2">
        <InspectionResultBadge result={inspection.result} />
        {hasOpenFollowUp(inspection) && (
          <FollowUpBadge date={inspection.followUpDate} today={today} />
        )}
      </View>
      <Text variant="title">{formatDate(inspection.date)}</Text>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <LabeledValue
          className="shrink"
          label={t('inspections.form.inspector')}
          value={inspection.inspectorName}
        />
        {inspection.followUpDate !== null && (
          <LabeledValue
            label={t('inspections.form.followUpDate')}
            value={formatDate(inspection.followUpDate)}
          />
        )}
      </View>
      <InspectionPendingMarker id={inspection.id} />
    </Card>
  );
}

function ViolationsSection({ violations }: { violations: string[] }) {
  return (
    <Section title={t('inspections.form.violations')}>
      <View className="gap-2">
        {violations.length === 0 && (
          <Text className="text-muted">{t('inspections.noViolations')}</Text>
        )}
        {violations.map((violation, index) => (
          <View key={index} className="flex-row gap-3">
            <View className="mt-2 h-1.5 w-1.5 rounded-full bg-muted" />
            <Text selectable className="flex-1">
              {violation}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

function LinkedInspectionRow({ id, title }: { id: string; title: string }) {
  const { data: inspection } = useInspection(id);
  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={
        inspection &&
        joinDetails(formatDate(inspection.date), t(`inspections.results.${inspection.result}`))
      }
      leading={<IconTile icon={ClipboardCheck} />}
      onPress={() => router.navigate(`/inspections/${id}`)}
    />
  );
}

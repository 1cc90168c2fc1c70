import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import type { Incident, PrePlanSummary } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { Button } from '@/components/ui/button';
import { useScaledLineCount } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useStoredPrePlans } from '@/hooks/pre-plans/use-stored-pre-plans';
import { listIncidentPrePlans, summarizePrePlan } from '@/lib/pre-plans';
import { t } from '@/translations';

import { NfpaDiamond } from './nfpa-diamond';

const MAX_HAZARD_LINES = 8;
const MAX_UNPLANNED_BANNERS = 2;

interface HazardBannersProps {
  incident: Incident;
  /** From the incident's detail. Until that has loaded, the stored pre-plans are used. */
  occupancies: PrePlanSummary[] | undefined;
}

/** The hazards and the hydrant of every occupancy at an incident. */
export function HazardBanners({ incident, occupancies }: HazardBannersProps) {
  const { prePlans } = useStoredPrePlans();
  const [isExpanded, setIsExpanded] = useState(false);
  const summaries = occupancies ?? listIncidentPrePlans(prePlans, incident).map(summarizePrePlan);
  const unplanned = summaries.filter(({ hasPrePlan }) => !hasPrePlan);
  const visibleUnplanned = isExpanded ? unplanned : unplanned.slice(0, MAX_UNPLANNED_BANNERS);
  const hiddenCount = unplanned.length - visibleUnplanned.length;

  return (
    <>
      {summaries
        .filter(({ hasPrePlan }) => hasPrePlan)
        .map((summary) => (
          <HazardBanner
            key={summary.occupancyId}
            summary={summary}
            incidentAddress={incident.address}
          />
        ))}
      {visibleUnplanned.map(({ occupancyId, name }) => (
        <Notice
          key={occupancyId}
          tone="neutral"
          icon={Building}
          title={name}
          message={t('prePlans.banner.noPrePlan')}
          onPress={() => router.navigate(`/occupancies/${occupancyId}`)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('prePlans.banner.showUnplanned', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function HazardBanner({
  summary,
  incidentAddress,
}: {
  summary: PrePlanSummary;
  incidentAddress: string;
}) {
  const { occupancyId, name, address, hazards, hydrantNote, nfpaRating } = summary;
  const titleLineCount = useScaledLineCount(2);
  const hazardLineCount = useScaledLineCount(MAX_HAZARD_LINES);
  return (
    <Pressable
      className="gap-1.5 rounded-xl bg-warning-tint px-4 py-3"
      onPress={() => router.navigate(`/occupancies/${occupancyId}`)}
    >
      <View className="flex-row items-center gap-2">
        <Icon as={TriangleAlert} color="warning" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={titleLineCount} className="text-warning">
            {t('prePlans.banner.title', { name })}
          </Text>
          {address !== incidentAddress && (
            <Text variant="caption" className="text-warning">
              {address}
            </Text>
          )}
        </View>
        <Icon as={ChevronRight} color="warning" />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1.5">
          <Text
            variant="secondary"
            numberOfLines={hazardLineCount}
            className="font-medium text-foreground"
          >
            {hazards || t('prePlans.noHazards')}
          </Text>
          {hydrantNote !== '' && (
            <Text variant="secondary" className="text-foreground">
              <Text variant="label" className="text-warning">
                {t('prePlans.banner.hydrant')}
              </Text>{' '}
              {hydrantNote}
            </Text>
          )}
        </View>
        {nfpaRating && <NfpaDiamond rating={nfpaRating} size={64} />}
      </View>
    </Pressable>
  );
}

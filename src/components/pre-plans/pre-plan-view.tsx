import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import FilePen from 'lucide-react-native/icons/file-pen';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import type { PrePlan } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { RowGroup } from '@/components/common/list-row';
import { Section } from '@/components/common/section';
import { PhotoGrid } from '@/components/media/photo-grid';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { usePermission, useTimeZone } from '@/hooks/departments/use-department';
import { formatDateTime } from '@/lib/instants';
import { buildPhoneUrl } from '@/lib/members';
import type { OccupancySummary } from '@/lib/occupancies';
import type { Tone } from '@/lib/theme';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { NfpaSummary } from './nfpa-summary';

/** Returns the handler that opens the pre-plan form, or undefined if the member cannot edit it. */
function useOpenPrePlanForm({ id, removedAt }: OccupancySummary) {
  const canManage = usePermission('manage_occupancies');
  return canManage && !removedAt ? () => router.navigate(`/occupancies/${id}/pre-plan`) : undefined;
}

export function NoPrePlan({ occupancy }: { occupancy: OccupancySummary }) {
  const openForm = useOpenPrePlanForm(occupancy);
  return (
    <Card>
      <EmptyState
        isCompact
        icon={FilePen}
        title={t('prePlans.empty.title')}
        message={t('prePlans.empty.message')}
      >
        {openForm && <Button icon={Plus} label={t('prePlans.create')} onPress={openForm} />}
      </EmptyState>
    </Card>
  );
}

/** A pre-plan's cards, in the order that arriving responders need them. */
export function PrePlanView({
  prePlan,
  occupancy,
}: {
  prePlan: PrePlan;
  occupancy: OccupancySummary;
}) {
  const openForm = useOpenPrePlanForm(occupancy);
  const timeZone = useTimeZone();
  const { hazards, nfpaRating, floorPlanKey, contactRole, contactPhone } = prePlan;

  return (
    <>
      <View className="gap-1.5 rounded-xl bg-warning-tint p-4">
        <View className="flex-row items-center gap-2">
          <Icon as={TriangleAlert} color="warning" />
          <Text variant="heading" role="heading" className="text-warning">
            {t('prePlans.fields.hazards')}
          </Text>
        </View>
        <Text selectable className="font-medium">
          {hazards || t('prePlans.noHazards')}
        </Text>
      </View>
      {nfpaRating && (
        <Section>
          <NfpaSummary rating={nfpaRating} />
        </Section>
      )}
      <RowGroup>
        <NoteRow
          icon={Droplet}
          tone="primary"
          label={t('prePlans.fields.hydrantNote')}
          text={prePlan.hydrantNote}
        />
        <NoteRow
          icon={KeyRound}
          label={t('prePlans.fields.accessNotes')}
          text={prePlan.accessNotes}
        />
        <NoteRow
          icon={UserRound}
          label={t('prePlans.contact')}
          text={[contactRole, contactPhone].filter(Boolean).join('\n')}
        >
          {contactPhone !== null && <CallButton phone={contactPhone} />}
        </NoteRow>
      </RowGroup>
      {floorPlanKey !== null && (
        <Section
          title={t('prePlans.fields.floorPlanKey')}
          accessory={<Text variant="caption">{t('prePlans.zoomHint')}</Text>}
        >
          <PhotoGrid photoKeys={[floorPlanKey]} singleLabel={t('prePlans.fields.floorPlanKey')} />
        </Section>
      )}
      <Text variant="secondary" className="text-center">
        {t('prePlans.updated', {
          time: formatDateTime(prePlan.updatedAt, timeZone),
          name: prePlan.updatedByName,
        })}
      </Text>
      {openForm && (
        <Button variant="outline" icon={FilePen} label={t('prePlans.edit')} onPress={openForm} />
      )}
    </>
  );
}

interface NoteRowProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  text: string;
  children?: ReactNode;
}

/** Unlike `ListRow`, it never truncates `text`. */
function NoteRow({ icon, tone, label, text, children }: NoteRowProps) {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View className="flex-row gap-3 px-4 py-3">
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="secondary">{label}</Text>
        <Text selectable className={cn(text === '' && 'text-muted')}>
          {text || t('prePlans.notRecorded')}
        </Text>
      </View>
      {children}
    </View>
  );
}

function CallButton({ phone }: { phone: string }) {
  const url = buildPhoneUrl(phone);
  if (!url) return null;
  return (
    <IconButton
      icon={Phone}
      color="primary"
      label={t('prePlans.call', { phone })}
      onPress={() =>
        Linking.openURL(url).catch(() => showToast(t('prePlans.callFailed'), 'danger'))
      }
    />
  );
}

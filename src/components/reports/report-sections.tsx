import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportApparatus, ReportMember } from '@/api/schema';
import { LabeledValue, Section } from '@/components/common/section';
import { PhotoGrid } from '@/components/media/photo-grid';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatTimeRelativeTo } from '@/lib/instants';
import { formatMoney, parseMoney } from '@/lib/money';
import { getFieldLabel, type ReportFormValues } from '@/lib/report-form';
import { TIME_FIELDS } from '@/lib/response-times';
import { t } from '@/translations';

interface ReportSectionsProps {
  /** A time on another day than this instant shows its date. */
  openedAt: string;
  values: ReportFormValues;
  personnel: ReportMember[];
  apparatus: Pick<ReportApparatus, 'id' | 'unitNumber' | 'kind'>[];
}

/** The contents of a report, for reading. */
export function ReportSections({ openedAt, values, personnel, apparatus }: ReportSectionsProps) {
  const timeZone = useTimeZone();
  const propertyLoss = parseMoney(values.propertyLoss);
  const formatReportTime = (time: string | null) =>
    time ? formatTimeRelativeTo(time, openedAt, timeZone) : t('forms.notSet');

  return (
    <>
      <Section title={t('reports.fields.narrative')}>
        <Text selectable>{values.narrative || t('forms.notSet')}</Text>
        {values.actionsTaken !== '' && (
          <LabeledValue label={t('reports.fields.actionsTaken')} value={values.actionsTaken} />
        )}
      </Section>
      {values.photoKeys.length > 0 && (
        <Section title={t('reports.fields.photoKeys')}>
          <PhotoGrid photoKeys={values.photoKeys} />
        </Section>
      )}
      <Section title={t('reports.sections.times')}>
        <View className="flex-row flex-wrap gap-y-3">
          {TIME_FIELDS.map((field) => (
            <LabeledValue
              key={field}
              className="min-w-[50%] max-w-full pr-3"
              label={getFieldLabel(field)}
              value={formatReportTime(values[field])}
            />
          ))}
        </View>
      </Section>
      <ListSection
        title={t('reports.fields.apparatusIds')}
        items={apparatus.map(({ id, unitNumber, kind }) => ({
          id,
          name: unitNumber,
          detail: kind,
          leading: <IconTile icon={Truck} />,
        }))}
      />
      <ListSection
        title={t('reports.fields.personnelIds')}
        items={personnel.map(({ id, name, rank }) => ({
          id,
          name,
          detail: rank,
          leading: <Avatar name={name} />,
        }))}
      />
      <Section title={t('reports.sections.losses')}>
        <View className="flex-row flex-wrap gap-y-3">
          <LabeledValue
            className="min-w-[50%] max-w-full pr-3"
            label={t('reports.fields.propertyLoss')}
            value={propertyLoss === undefined ? t('common.unknown') : formatMoney(propertyLoss)}
          />
          <LabeledValue
            className="min-w-[50%] max-w-full pr-3"
            label={t('reports.fields.injuries')}
            value={String(Number(values.injuries))}
          />
        </View>
      </Section>
    </>
  );
}

interface ListSectionProps {
  title: string;
  items: { id: string; name: string; detail: string; leading: ReactNode }[];
}

function ListSection({ title, items }: ListSectionProps) {
  return (
    <Section title={title}>
      {items.length === 0 && <Text variant="secondary">{t('reports.sections.noneListed')}</Text>}
      {items.map(({ id, name, detail, leading }) => (
        <View key={id} className="flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            {detail ? <Text variant="secondary">{detail}</Text> : null}
          </View>
        </View>
      ))}
    </Section>
  );
}

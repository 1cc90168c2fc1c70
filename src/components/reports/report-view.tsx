import { View } from 'react-native';

import type { Incident, ReportStatus } from '@/api/schema';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { LabeledValue, Section } from '@/components/common/section';
import { MemberSummary } from '@/components/members/members-section-field';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatTimeRelativeTo } from '@/lib/instants';
import { formatMoney, parseMoney } from '@/lib/money';
import type { ReportFormValues } from '@/lib/report-form';
import { TIME_FIELDS } from '@/lib/response-times';
import { t } from '@/translations';

interface ReportViewProps {
  incident: Incident;
  status: ReportStatus;
  values: ReportFormValues;
}

export function ReportView({ incident, status, values }: ReportViewProps) {
  const timeZone = useTimeZone();
  const propertyLoss = parseMoney(values.propertyLoss);
  const formatReportTime = (time: string | null) =>
    time ? formatTimeRelativeTo(time, incident.openedAt, timeZone) : t('forms.notSet');

  return (
    <Screen
      title={t('reports.titleWithNumber', { number: incident.number })}
      subtitle={t(`reports.statuses.${status}`)}
    >
      <ScrollContent>
        <Section title={t('reports.fields.narrative')}>
          <Text selectable>{values.narrative}</Text>
          {values.actionsTaken !== '' && (
            <LabeledValue label={t('reports.fields.actionsTaken')} value={values.actionsTaken} />
          )}
        </Section>
        <Section title={t('reports.fields.times')}>
          <View className="flex-row flex-wrap gap-y-3">
            {TIME_FIELDS.map((field) => (
              <LabeledValue
                key={field}
                className="w-1/2"
                label={t(`incidents.times.${field}`)}
                value={formatReportTime(values[field])}
              />
            ))}
          </View>
        </Section>
        <Section title={t('reports.fields.personnel')}>
          <MemberSummary memberIds={values.personnelIds} />
        </Section>
        <Section title={t('reports.fields.losses')}>
          <View className="flex-row">
            <LabeledValue
              className="w-1/2"
              label={t('reports.fields.propertyLoss')}
              value={propertyLoss === undefined ? t('common.unknown') : formatMoney(propertyLoss)}
            />
            <LabeledValue
              className="w-1/2"
              label={t('reports.fields.injuries')}
              value={values.injuries}
            />
          </View>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

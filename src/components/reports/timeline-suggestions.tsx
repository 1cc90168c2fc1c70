/** Offers what the incident has gained since the draft was started. */

import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/common/notice';
import { useTimeZone } from '@/hooks/departments/use-department';
import type { ReportEditorState } from '@/hooks/reports/use-report-editor';
import { useReportReferences } from '@/hooks/reports/use-report-references';
import { formatTimeRelativeTo } from '@/lib/instants';
import { getFieldLabel, pickFields, type ReportFormValues } from '@/lib/report-form';
import type { ReportedIncident } from '@/lib/reports';
import { TIME_FIELDS } from '@/lib/response-times';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

interface SuggestionProps {
  incident: ReportedIncident;
  editor: ReportEditorState;
  /** The values that a report started now would have. */
  prefilledValues: ReportFormValues;
}

/** Fills only blank times, so it never replaces one that the member entered. */
export function TimesSuggestion({ incident, editor, prefilledValues }: SuggestionProps) {
  const timeZone = useTimeZone();
  const times = useWatch({ control: editor.form.control, name: TIME_FIELDS });
  const fields = TIME_FIELDS.filter((field, index) => !times[index] && prefilledValues[field]);
  if (fields.length === 0) return null;

  const descriptions = fields.map((field) => {
    const time = prefilledValues[field];
    return (
      time && `${getFieldLabel(field)} ${formatTimeRelativeTo(time, incident.openedAt, timeZone)}`
    );
  });
  return (
    <Notice
      tone="primary"
      icon={Clock}
      title={t('reports.editor.addTimes')}
      message={joinDetails(...descriptions)}
      onPress={() => editor.addValues(pickFields(prefilledValues, fields))}
    />
  );
}

/** Leaves out the members and apparatus that were removed since the editor opened. */
export function AttendanceSuggestion({ editor, prefilledValues }: SuggestionProps) {
  const [personnelIds, apparatusIds] = useWatch({
    control: editor.form.control,
    name: ['personnelIds', 'apparatusIds'],
  });
  const listMissingIds = (field: 'personnelIds' | 'apparatusIds', listedIds: string[]) =>
    prefilledValues[field].filter(
      (id) => !listedIds.includes(id) && !editor.initialValues[field].includes(id),
    );
  const missingValues = {
    personnelIds: listMissingIds('personnelIds', personnelIds),
    apparatusIds: listMissingIds('apparatusIds', apparatusIds),
  };
  const { personnel, apparatus } = useReportReferences(missingValues);
  const names = [
    ...apparatus.map(({ unitNumber }) => unitNumber),
    ...personnel.map(({ name }) => name),
  ];
  if (names.length === 0) return null;

  return (
    <Notice
      tone="primary"
      icon={UserPlus}
      title={t('reports.editor.addAttendance')}
      message={names.join(', ')}
      onPress={() => editor.addValues(missingValues)}
    />
  );
}

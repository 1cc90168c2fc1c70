import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import type { AssignedApparatus, Incident } from '@/api/schema';
import { EditListedRecordScreen } from '@/components/common/edit-listed-record-screen';
import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { ResponseTimeFields } from '@/components/forms/response-time-fields';
import { useAssignmentActions } from '@/hooks/apparatus/use-assignment-actions';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { createApparatusTimesSchema } from '@/lib/apparatus-forms';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function ApparatusTimesScreen({
  apparatusId,
  incidentId,
}: {
  apparatusId: string;
  incidentId: string;
}) {
  const { query, summary: incident } = useIncident(incidentId);
  return (
    <EditListedRecordScreen
      title={t('apparatus.times.title')}
      query={{ data: incident?.apparatus, error: query.error, refetch: query.refetch }}
      recordId={apparatusId}
    >
      {(assignment) => incident && <TimesForm incident={incident} assignment={assignment} />}
    </EditListedRecordScreen>
  );
}

function TimesForm({
  incident,
  assignment,
}: {
  incident: Incident;
  assignment: AssignedApparatus;
}) {
  const leaveScreen = useLeaveScreen();
  const { assignApparatus } = useAssignmentActions(incident.id);
  const { dispatchedAt, enRouteAt, onSceneAt, clearedAt } = assignment;
  const original = { dispatchedAt, enRouteAt, onSceneAt, clearedAt };
  const form = useForm({
    resolver: zodResolver(createApparatusTimesSchema(useTimeZone())),
    values: original,
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const submitForm = useFormSubmit(form, async (times) => {
    const changes = pickChangedFields(original, times);
    if (hasChanges(changes)) await assignApparatus(assignment.id, changes);
    showToast(t('common.saved'));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('apparatus.times.title')}
      subtitle={joinDetails(incident.number, incident.address)}
      control={form.control}
      submitLabel={t('common.saveChanges')}
      onSubmit={submitForm}
    >
      <Section title={assignment.unitNumber}>
        <FormProvider {...form}>
          <ResponseTimeFields />
        </FormProvider>
      </Section>
    </FormScreen>
  );
}

import type { MemberTrainingHours, TrainingDesignations } from '@/api/schema';
import { DividedRows } from '@/components/common/list-row';
import { QueryContent, type QueryState } from '@/components/common/query-content';
import { SwitchRow } from '@/components/common/switch-row';
import { usePermission } from '@/hooks/departments/use-department';
import { useDesignationMutation } from '@/hooks/training/use-training-actions';
import { t } from '@/translations';

import { HoursSummary } from './hours-progress';

/** One member's hours in a year, above the designations that decide which targets apply. */
export function MemberHours({ query }: { query: QueryState<MemberTrainingHours> }) {
  const canManage = usePermission('manage_training');
  return (
    <QueryContent isCompact query={query}>
      {(progress) => (
        <DividedRows>
          <HoursSummary progress={progress} />
          {canManage && <DesignationSwitch progress={progress} name="isOfficer" />}
          {canManage && <DesignationSwitch progress={progress} name="isDriver" />}
        </DividedRows>
      )}
    </QueryContent>
  );
}

interface DesignationSwitchProps {
  progress: MemberTrainingHours;
  name: keyof TrainingDesignations;
}

function DesignationSwitch({ progress, name }: DesignationSwitchProps) {
  const mutation = useDesignationMutation(progress.memberId, name);
  return (
    <SwitchRow
      title={t(`training.designations.${name}.title`)}
      subtitle={t(`training.designations.${name}.hint`)}
      value={mutation.isPending ? mutation.variables : progress[name]}
      onChange={mutation.mutate}
    />
  );
}

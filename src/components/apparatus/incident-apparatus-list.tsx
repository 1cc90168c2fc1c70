import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';

import type { Incident } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { DividedRows } from '@/components/common/list-row';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePermission } from '@/hooks/departments/use-department';
import { t } from '@/translations';

import { AssignApparatusSheet } from './assign-apparatus-sheet';
import { AssignmentRow } from './assignment-row';

/** The Apparatus tab of Incident Detail. */
export function IncidentApparatusList({ incident }: { incident: Incident }) {
  const isEditable = usePermission('dispatch_incidents') && !incident.voidedAt;
  const sheet = useDisclosure();
  const assignAction = { icon: Plus, label: t('apparatus.assign.action'), onPress: sheet.open };

  return (
    <>
      {incident.apparatus.length === 0 ? (
        <EmptyState
          isCompact
          icon={Truck}
          title={t('apparatus.assign.emptyTitle')}
          message={t('apparatus.assign.emptyMessage')}
        >
          {isEditable && <Button {...assignAction} />}
        </EmptyState>
      ) : (
        <DividedRows>
          {incident.apparatus.map((assignment) => (
            <AssignmentRow
              key={assignment.id}
              incident={incident}
              assignment={assignment}
              isEditable={isEditable}
            />
          ))}
          {isEditable && <Button variant="link" className="min-h-14" {...assignAction} />}
        </DividedRows>
      )}
      {sheet.props.isOpen && (
        <AssignApparatusSheet incident={incident} onClose={sheet.props.onClose} />
      )}
    </>
  );
}

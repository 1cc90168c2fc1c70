import { getCalendars } from 'expo-localization';

import { useClientId } from '@/hooks/common/use-client-id';
import { useDepartmentActions } from '@/hooks/departments/use-memberships';
import { findListedTimeZone } from '@/lib/time-zones';
import { t } from '@/translations';

import { DepartmentForm } from './department-form';

export function CreateDepartmentScreen() {
  const id = useClientId();
  const { createDepartment } = useDepartmentActions();
  const timeZone = findListedTimeZone(getCalendars()[0].timeZone ?? '') ?? '';

  return (
    <DepartmentForm
      title={t('departments.create')}
      subtitle={t('departments.form.subtitle')}
      submitLabel={t('departments.create')}
      values={{ name: '', type: 'volunteer', timeZone }}
      onSubmit={(values) => createDepartment(id, values)}
    />
  );
}

import { router } from 'expo-router';

import type { ImportEntityType } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { usePermission } from '@/hooks/departments/use-department';
import { t } from '@/translations';

/** Starts an import from an empty list. It renders nothing for a role that cannot import. */
export function ImportLink({ entityType }: { entityType: ImportEntityType }) {
  if (!usePermission('manage_department')) return null;

  return (
    <Button
      variant="link"
      label={t('imports.new')}
      onPress={() => router.navigate(`/imports/new?entityType=${entityType}`)}
    />
  );
}

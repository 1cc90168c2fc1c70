import { ConfirmSheet } from '@/components/common/confirm-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import { useServices } from '@/hooks/common/use-services';
import { usePendingCount } from '@/hooks/sync/use-queued-mutations';
import { t } from '@/translations';

export function SignOutSheet(props: SheetControlProps) {
  const { session } = useServices();
  const count = usePendingCount();
  return (
    <ConfirmSheet
      isDestructive
      title={t('auth.signOut.title')}
      message={count > 0 ? t('auth.signOut.unsent', { count }) : t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      onConfirm={session.signOut}
      {...props}
    />
  );
}

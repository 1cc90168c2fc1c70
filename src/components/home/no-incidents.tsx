import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';
import { usePermission } from '@/hooks/departments/use-department';
import { t } from '@/translations';

export function NoIncidents() {
  const canDispatch = usePermission('dispatch_incidents');
  const canInvite = usePermission('manage_members');
  return (
    <EmptyState
      icon={Siren}
      title={t('home.empty.title')}
      message={t(canDispatch ? 'home.empty.dispatcherMessage' : 'home.empty.responderMessage')}
    >
      {canDispatch && (
        <Button
          icon={Plus}
          label={t('incidents.new')}
          onPress={() => router.navigate('/incidents/new')}
        />
      )}
      {canInvite && (
        <Button
          variant="link"
          label={t('members.invite.action')}
          onPress={() => router.navigate('/invites/new')}
        />
      )}
    </EmptyState>
  );
}

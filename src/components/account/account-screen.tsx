import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

import { AccountRows } from './account-rows';

/** The account's settings, for a user who has no department and so no Settings tab. */
export function AccountScreen() {
  return (
    <Screen title={t('account.title')} subtitle={useUser().name}>
      <ScrollContent>
        <AccountRows />
      </ScrollContent>
    </Screen>
  );
}

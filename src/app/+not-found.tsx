import { UnavailableState } from '@/components/common/error-state';
import { Screen } from '@/components/common/screen';
import { t } from '@/translations';

export default function NotFoundRoute() {
  return (
    <Screen title={t('common.appName')}>
      <UnavailableState reason="notFound" />
    </Screen>
  );
}

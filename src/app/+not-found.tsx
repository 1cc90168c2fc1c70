import { UnavailableScreen } from '@/components/common/unavailable-screen';
import { t } from '@/translations';

export default function NotFoundRoute() {
  return <UnavailableScreen title={t('common.appName')} reason="notFound" />;
}

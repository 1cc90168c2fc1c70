import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/button';
import { ApiError, describeError, NetworkError } from '@/lib/errors';
import { t } from '@/translations';

import { EmptyState } from './empty-state';
import { navigateBack } from './navigation';

export function UnavailableState({ reason }: { reason: 'noPermission' | 'notFound' }) {
  return (
    <EmptyState
      icon={reason === 'notFound' ? SearchX : Lock}
      tone="neutral"
      title={t(`errors.${reason}.title`)}
      message={t(`errors.${reason}.message`)}
    >
      <Button variant="outline" label={t('common.goBack')} onPress={navigateBack} />
    </EmptyState>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** Explains why nothing can be shown, and offers the way forward that fits the error. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const status = error instanceof ApiError ? error.status : undefined;
  if (status === 403) return <UnavailableState reason="noPermission" />;
  if (status === 404) return <UnavailableState reason="notFound" />;

  const content =
    error instanceof NetworkError
      ? ({
          icon: CloudOff,
          tone: 'neutral',
          title: t('errors.notCached.title'),
          message: t('errors.notCached.message'),
        } as const)
      : ({
          icon: TriangleAlert,
          tone: 'danger',
          title: t('errors.title'),
          message: describeError(error),
        } as const);
  return (
    <EmptyState {...content} isCompact={isCompact}>
      <Button variant="outline" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

import { cn } from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { Notice } from '@/components/common/notice';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useMediaUploads, useUploadProgress } from '@/hooks/media/use-media-uploads';
import { isPermanentFailure } from '@/lib/media';
import { t } from '@/translations';

/** The strip along the bottom of a thumbnail that the server does not have yet. */
export function UploadStatus({ mediaKey }: { mediaKey: string }) {
  const [upload] = useMediaUploads([mediaKey]);
  const progress = useUploadProgress(mediaKey);
  if (!upload) return null;

  const percent = typeof progress === 'number' ? Math.round(100 * progress) : 0;
  const hasFailed = upload.failure !== undefined && percent === 0;
  const idleLabel = t(hasFailed ? 'media.failed' : 'media.waiting');
  return (
    <View
      style={{ pointerEvents: 'none' }}
      className={cn(
        'absolute inset-x-1 bottom-1 flex-row items-center justify-center gap-1 overflow-hidden rounded-b-lg py-1',
        hasFailed ? 'bg-danger-fill' : 'bg-neutral-fill',
      )}
    >
      <View
        className="absolute inset-y-0 left-0 bg-primary-fill"
        style={{ width: `${percent}%` }}
      />
      <View>
        <Icon as={hasFailed ? CircleAlert : CloudUpload} color="on-fill" size={14} />
      </View>
      <Text maxFontSizeMultiplier={1.2} className="font-semibold text-xs text-on-fill">
        {percent > 0 ? t('media.progress', { percent }) : idleLabel}
      </Text>
    </View>
  );
}

/** Says why photos among `photoKeys` have not reached the server, once for each cause. */
export function UploadFailureNotices({ photoKeys }: { photoKeys: readonly string[] }) {
  const { mediaUploads } = useDepartmentServices();
  const failures = new Set(useMediaUploads(photoKeys).flatMap(({ failure }) => failure ?? []));

  return [...failures].sort().map((failure) => (
    <Notice key={failure} tone="danger" title={t(`media.failures.${failure}`)}>
      {!isPermanentFailure(failure) && (
        <Button
          variant="outline"
          className="mt-2 self-start"
          label={t('common.retry')}
          onPress={mediaUploads.resumeUploads}
        />
      )}
    </Notice>
  ));
}

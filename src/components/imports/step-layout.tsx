import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import type { ImportPreview } from '@/api/schema';
import { ContentColumn } from '@/components/common/screen';
import { Text } from '@/components/ui/text';
import type { ImportWizard } from '@/hooks/imports/use-import-wizard';
import type { ImportStep } from '@/lib/import-preview';
import { t } from '@/translations';

/** The props of each step that follows the upload. */
export interface PreviewStepProps {
  wizard: ImportWizard;
  preview: ImportPreview;
}

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  return (
    <View className="-mt-px border-b border-border bg-surface">
      <ContentColumn
        accessible
        role="progressbar"
        aria-label={t('imports.stepPosition', { number: stepIndex + 1, total: stepCount })}
        className="flex-row gap-1.5 pb-3 pt-1.5"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={cn(
              'h-1.5 flex-1 rounded-full',
              index <= stepIndex ? 'bg-primary-fill' : 'bg-input-border',
            )}
          />
        ))}
      </ContentColumn>
    </View>
  );
}

export function StepHeading({ step }: { step: ImportStep }) {
  return (
    <View className="gap-1 pb-1">
      <Text variant="title" role="heading">
        {t(`imports.${step}.title`)}
      </Text>
      <Text className="text-muted">{t(`imports.${step}.message`)}</Text>
    </View>
  );
}

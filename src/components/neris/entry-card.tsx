import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { t } from '@/translations';

interface EntryCardProps {
  title: string;
  /** Removing an entry that has answers asks first. */
  hasAnswers: boolean;
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

/** One patient, casualty, chemical or aid department. Its header spans the enclosing `Section`. */
export function EntryCard({ title, hasAnswers, onRemove, children }: EntryCardProps) {
  const removeSheet = useDisclosure();
  const removeLabel = t('forms.removeValue', { label: title });

  return (
    <View role="group" aria-label={title} className="gap-3 pb-1">
      <View className="-mx-4 min-h-12 flex-row items-center bg-neutral-tint pl-4 pr-1">
        <Text variant="strong" role="heading" className="flex-1">
          {title}
        </Text>
        {onRemove && (
          <>
            <IconButton
              icon={Trash}
              color="danger"
              label={removeLabel}
              onPress={hasAnswers ? removeSheet.open : onRemove}
            />
            <ConfirmSheet
              isDestructive
              title={removeLabel}
              message={t('neris.editor.removeMessage')}
              confirmLabel={t('common.remove')}
              onConfirm={onRemove}
              {...removeSheet.props}
            />
          </>
        )}
      </View>
      {children}
    </View>
  );
}

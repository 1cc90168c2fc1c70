import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { describeError } from '@/lib/errors';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { ErrorNotice } from './notice';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  /** Says what happens, and what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows a rejection, as a toast once dismissed. */
  onConfirm: () => unknown;
  /** Further choices, between the two buttons. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}

function Confirmation({
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function runAction() {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      if (isMountedRef.current) setErrorMessage(describeError(error));
      else showToast(describeError(error), 'danger');
      setIsBusy(false);
    }
  }

  return (
    <View className="gap-3 px-4">
      <Text className="pb-1 text-muted">{message}</Text>
      {errorMessage ? <ErrorNotice message={errorMessage} /> : null}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={runAction}
      />
      {children}
      <Button variant="outline" label={cancelLabel} isDisabled={isBusy} onPress={onClose} />
    </View>
  );
}

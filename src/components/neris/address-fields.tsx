import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useNerisEditor } from '@/hooks/neris/use-neris-editor';
import type { NerisField } from '@/lib/neris/fields';
import { formatAddress } from '@/lib/neris/formatting';
import { isAddressField } from '@/lib/neris/groups';
import { t } from '@/translations';

import { FieldList } from './field-list';

/** The prefilled address as one line, or its parts once they are edited or on the checklist. */
export function AddressFields({ fields }: { fields: NerisField[] }) {
  const { section, hasEditedAddress, checklistRows, changeAnswer } = useNerisEditor();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || hasEditedAddress || checklistRows.some(isAddressField)) {
    return (
      <>
        <FieldList fields={fields} />
        {hasEditedAddress && (
          <Button
            variant="link"
            icon={Undo2}
            className="-mx-2 -my-2 self-start"
            label={t('neris.editor.resetAddress')}
            onPress={() => changeAnswer('location', null)}
          />
        )}
      </>
    );
  }

  return (
    <View className="-mr-3 flex-row items-center">
      <Field label={t('neris.address')} className="flex-1 gap-0">
        <Text>{formatAddress(section.location)}</Text>
      </Field>
      <IconButton
        icon={Pencil}
        color="primary"
        label={t('neris.editor.editAddress')}
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
}

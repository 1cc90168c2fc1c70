import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { OptionSheet } from '@/components/common/option-sheet';
import { SearchableList } from '@/components/common/searchable-list';
import { SelectableRow } from '@/components/common/selectable-row';
import { PickerButton } from '@/components/forms/picker-button';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useNerisEditor } from '@/hooks/neris/use-neris-editor';
import { getAnswer, getCodes } from '@/lib/neris/answers';
import { findOptions, rankIncidentTypes, toggleCode, toSelectOptions } from '@/lib/neris/catalog';
import type { NerisCodeField } from '@/lib/neris/fields';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { CodeChips, listInlineCodes } from './code-chips';

const PICKER_PROPS = { icon: ChevronDown, placeholder: t('forms.choose') };

export function CodeInput({ field }: { field: NerisCodeField }) {
  const { section, changeAnswer } = useNerisEditor();
  const sheet = useDisclosure();
  const answer = getAnswer<string>(section, field.path);
  const selectCode = (code: string | null) => changeAnswer(field.path, code);

  return (
    <>
      {listInlineCodes(field).length > 0 ? (
        <CodeChips
          field={field}
          selectedCodes={getCodes(section, field.path)}
          onToggle={(code) => selectCode(code === answer ? null : code)}
          onShowAll={sheet.open}
        />
      ) : (
        <PickerButton
          label={field.label}
          text={field.options.find(({ code }) => code === answer)?.label}
          onPress={sheet.open}
          onClear={() => selectCode(null)}
          {...PICKER_PROPS}
        />
      )}
      <OptionSheet
        title={field.label}
        options={toSelectOptions(field.options)}
        value={answer}
        onChange={selectCode}
        {...sheet.props}
      />
    </>
  );
}

interface CodesInputProps {
  field: NerisCodeField;
  onChange: (codes: string[]) => void;
  /** For a field that usually has one answer. */
  closesOnSelect?: boolean;
}

export function CodesInput({ field, onChange, closesOnSelect }: CodesInputProps) {
  const { section, catalog } = useNerisEditor();
  const sheet = useDisclosure();
  // A code that the catalog no longer has could not be deselected, so the next change drops it.
  const codes = findOptions(field.options, getCodes(section, field.path)).map(({ code }) => code);

  function toggleOption(code: string) {
    onChange(toggleCode(codes, code, catalog.rules.exclusiveCodes));
    if (closesOnSelect) sheet.props.onClose();
  }

  return (
    <>
      {codes.length > 0 || listInlineCodes(field).length > 0 ? (
        <CodeChips
          field={field}
          selectedCodes={codes}
          onToggle={toggleOption}
          onShowAll={sheet.open}
        />
      ) : (
        <PickerButton label={field.label} text={undefined} onPress={sheet.open} {...PICKER_PROPS} />
      )}
      <Sheet
        isTall
        title={field.label}
        headerAction={
          !closesOnSelect && <Button label={t('common.done')} onPress={sheet.props.onClose} />
        }
        {...sheet.props}
      >
        <SearchableList
          items={field.options}
          getKey={({ code }) => code}
          getSearchText={({ label, group = '' }) => `${label} ${group}`}
          renderItem={({ code, label, group }) => (
            <SelectableRow
              role="checkbox"
              isSelected={codes.includes(code)}
              title={label}
              subtitle={group}
              onPress={() => toggleOption(code)}
            />
          )}
        />
      </Sheet>
    </>
  );
}

export function IncidentTypesInput({ field }: { field: NerisCodeField }) {
  const { section, catalog, incidentType, changeAnswer } = useNerisEditor();
  const { nerisRecentTypes } = useDepartmentServices();
  // Read once, so that an option does not move when it is pressed.
  const [recentCodes] = useState(nerisRecentTypes.listCodes);
  const selectedCodes = getCodes(section, field.path);
  const [primaryType, secondaryType] = findOptions(field.options, selectedCodes);
  const maxCount = catalog.rules.maxIncidentTypes;

  function changeTypes(codes: string[]) {
    const addedCodes = codes.filter((code) => !selectedCodes.includes(code));
    if (addedCodes.length > 0 && codes.length > maxCount) {
      return showToast(t('neris.editor.tooManyTypes', { maxCount }), 'danger');
    }
    nerisRecentTypes.addCodes(addedCodes);
    changeAnswer(field.path, codes);
  }

  return (
    <>
      <CodesInput
        closesOnSelect
        field={{ ...field, ...rankIncidentTypes(catalog, incidentType, recentCodes) }}
        onChange={changeTypes}
      />
      <Text variant="secondary">
        {primaryType && secondaryType
          ? t('neris.editor.primaryType', { label: primaryType.label })
          : t('neris.editor.typesHint', { maxCount })}
      </Text>
    </>
  );
}

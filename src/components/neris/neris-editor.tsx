import type { NerisCatalog } from '@/api/schema';
import { Section } from '@/components/common/section';
import { Text } from '@/components/ui/text';
import {
  NerisEditorContext,
  type NerisEditorOptions,
  useNerisEditorState,
} from '@/hooks/neris/use-neris-editor';
import { isAddressField } from '@/lib/neris/groups';
import { t } from '@/translations';

import { AddressFields } from './address-fields';
import { CallTimeProposal } from './call-time-proposal';
import { FieldList } from './field-list';
import { NerisChecklist } from './neris-checklist';
import { NerisSectionFrame } from './neris-section-frame';

/** The Report Editor's NERIS section. It renders nothing while NERIS is disabled. */
export function NerisEditor(options: NerisEditorOptions) {
  return (
    <NerisSectionFrame message={t('neris.editor.introduction')}>
      {(catalog) => <EditorGroups options={options} catalog={catalog} />}
    </NerisSectionFrame>
  );
}

interface EditorGroupsProps {
  options: NerisEditorOptions;
  catalog: NerisCatalog;
}

function EditorGroups({ options, catalog }: EditorGroupsProps) {
  const editor = useNerisEditorState(options, catalog);

  return (
    <NerisEditorContext value={editor}>
      {editor.groups.map(({ name, fields }) => (
        <Section key={name} title={t(`neris.groups.${name}`)}>
          {name === 'callTimes' && <CallTimeProposal />}
          {name === 'location' && <AddressFields fields={fields.filter(isAddressField)} />}
          <FieldList fields={fields.filter((field) => !isAddressField(field))} />
        </Section>
      ))}
      {/* It comes last, so that no field moves when an autosave changes its length. */}
      <NerisChecklist
        rows={editor.checklistRows}
        isCurrent={editor.isChecklistCurrent}
        onPressRow={editor.scrollToField}
      />
      <Text variant="caption" className="px-4 text-center">
        {catalog.credit}
      </Text>
    </NerisEditorContext>
  );
}

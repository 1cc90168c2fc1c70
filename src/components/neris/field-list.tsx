import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNerisEditor } from '@/hooks/neris/use-neris-editor';
import { getAnswer, serializeAnswer } from '@/lib/neris/answers';
import type { NerisField, NerisListField } from '@/lib/neris/fields';
import { t } from '@/translations';

import { EntryCard } from './entry-card';
import { ValueInput } from './value-input';

/** Renders each field with its label and its checklist item. */
export function FieldList({ fields }: { fields: NerisField[] }) {
  const { checklistRows, registerField } = useNerisEditor();

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {fields.map((field) => {
        const row = checklistRows.find(({ path }) => path === field.path);
        const error = row?.error;
        return (
          <Field
            key={field.path}
            error={error}
            focusRef={(handle) => registerField(field.path, handle)}
            className={field.isHalfWidth ? 'min-w-36 grow basis-2/5' : 'w-full'}
          >
            <View className="flex-row items-baseline gap-2">
              <Text variant="label" className="shrink">
                {field.label}
              </Text>
              {row && !error && (
                <Text variant="caption" className="font-semibold text-warning">
                  {t('neris.checklist.codes.required')}
                </Text>
              )}
            </View>
            {field.kind === 'list' ? (
              <EntryList field={field} />
            ) : (
              <ValueInput field={field} isInvalid={error !== undefined} />
            )}
          </Field>
        );
      })}
    </View>
  );
}

function EntryList({ field: { path, entries, addLabel } }: { field: NerisListField }) {
  const { section, changeAnswer } = useNerisEditor();
  const storedEntries = getAnswer<object[]>(section, path) ?? [];

  function addEntry() {
    changeAnswer(path, [...entries.map((_, index) => storedEntries[index] ?? {}), {}]);
  }

  function removeEntry(removedIndex: number) {
    const remainingEntries = storedEntries.filter((_, index) => index !== removedIndex);
    changeAnswer(path, remainingEntries);
  }

  return (
    <View className="gap-3">
      {entries.map(({ title, fields }, index) => (
        <EntryCard
          key={title}
          title={title}
          hasAnswers={serializeAnswer(storedEntries[index]) !== ''}
          onRemove={storedEntries[index] && (() => removeEntry(index))}
        >
          <FieldList fields={fields} />
        </EntryCard>
      ))}
      <Button variant="outline" color="primary" icon={Plus} label={addLabel} onPress={addEntry} />
    </View>
  );
}

import { View } from 'react-native';

import type { ImportPreview, ImportRowError } from '@/api/schema';
import { RowGroup } from '@/components/common/list-row';
import { SearchableList } from '@/components/common/searchable-list';
import { GroupHeading } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

const INLINE_ERROR_COUNT = 3;

function describeCell({ row, column }: ImportRowError): string {
  return joinDetails(t('imports.row', { row }), column);
}

export function RowErrors({ preview }: { preview: ImportPreview }) {
  const sheet = useDisclosure();
  const errors = preview.errors.map((error, index) => ({ ...error, id: String(index) }));
  const isTruncated = new Set(errors.map(({ row }) => row)).size < preview.errorCount;
  const title = t('imports.review.errors');

  return (
    <>
      <GroupHeading title={title} />
      <RowGroup>
        {errors.slice(0, INLINE_ERROR_COUNT).map((error) => (
          <RowError key={error.id} error={error} />
        ))}
        {errors.length > INLINE_ERROR_COUNT && (
          <Button
            variant="link"
            label={t(`imports.review.${isTruncated ? 'showFirstErrors' : 'showAllErrors'}`, {
              total: errors.length,
            })}
            onPress={sheet.open}
          />
        )}
      </RowGroup>
      <Sheet isTall title={title} {...sheet.props}>
        <SearchableList
          items={errors}
          getKey={({ id }) => id}
          getSearchText={(error) => joinDetails(describeCell(error), error.value)}
          renderItem={(error) => <RowError error={error} />}
        />
      </Sheet>
    </>
  );
}

function RowError({ error }: { error: ImportRowError }) {
  return (
    <View accessible className="items-start gap-1 px-4 py-3">
      <Text variant="strong">{describeCell(error)}</Text>
      {error.value ? (
        <View className="max-w-full rounded-md bg-danger-tint px-2 py-0.5">
          <Text variant="label" numberOfLines={2} className="text-danger">
            {error.value}
          </Text>
        </View>
      ) : null}
      <Text variant="secondary">{t(`imports.rowErrors.${error.code}`)}</Text>
    </View>
  );
}

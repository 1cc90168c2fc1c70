import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DividedRows, ListRow } from '@/components/common/list-row';
import { SearchableList } from '@/components/common/searchable-list';
import { Section } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { formatIncidentCount, formatPercent } from '@/lib/statistics';
import { t } from '@/translations';

const MAX_INLINE_ROW_COUNT = 7;
const PREVIEW_ROW_COUNT = 5;

interface RankingRow {
  id: string;
  title: string;
  subtitle: string;
  incidentCount: number;
  percent: number | null;
}

interface RankingListProps {
  title: string;
  /** The incident count that each row's `percent` is based on. */
  baseCount: number;
  rows: RankingRow[];
  emptyMessage: string;
  onOpenRow: (id: string) => void;
  footer?: ReactNode;
}

/** A card of rows. A long list shows its first rows, and opens virtualized in a sheet. */
export function RankingList({
  title,
  baseCount,
  rows,
  emptyMessage,
  onOpenRow,
  footer,
}: RankingListProps) {
  const sheet = useDisclosure();
  const isTruncated = rows.length > MAX_INLINE_ROW_COUNT;
  const baseLabel = t('statistics.percentBase', { incidents: formatIncidentCount(baseCount) });

  const renderRow = (row: RankingRow) => (
    <ListRow
      key={row.id}
      hasChevron
      title={row.title}
      subtitle={row.subtitle}
      status={
        <>
          <Text variant="strong">{formatIncidentCount(row.incidentCount)}</Text>
          <Text variant="secondary">{formatPercent(row.percent)}</Text>
        </>
      }
      onPress={() => {
        sheet.props.onClose();
        onOpenRow(row.id);
      }}
    />
  );

  return (
    <Section title={title} accessory={<Text variant="secondary">{baseLabel}</Text>}>
      <View className="-mx-4 -my-2">
        {rows.length === 0 && (
          <Text variant="secondary" className="px-4 py-2">
            {emptyMessage}
          </Text>
        )}
        <DividedRows>
          {(isTruncated ? rows.slice(0, PREVIEW_ROW_COUNT) : rows).map(renderRow)}
          {isTruncated && (
            <Button
              variant="link"
              label={t('statistics.showAll', { count: rows.length })}
              onPress={sheet.open}
            />
          )}
          {footer}
        </DividedRows>
      </View>
      <Sheet isTall title={title} {...sheet.props}>
        <SearchableList
          items={rows}
          getKey={(row) => row.id}
          getSearchText={(row) => row.title}
          renderItem={renderRow}
        />
      </Sheet>
    </Section>
  );
}

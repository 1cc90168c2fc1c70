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

/** A card with the first rows. The whole list opens in a sheet, where it is virtualized. */
export function RankingList({
  title,
  baseCount,
  rows,
  emptyMessage,
  onOpenRow,
  footer,
}: RankingListProps) {
  const sheet = useDisclosure();
  const baseLabel = t('statistics.percentBase', { incidents: formatIncidentCount(baseCount) });

  const renderRow = (row: RankingRow) => (
    <ListRow
      key={row.id}
      hasChevron
      title={row.title}
      subtitle={row.subtitle}
      trailing={
        <View className="items-end">
          <Text variant="strong">{formatIncidentCount(row.incidentCount)}</Text>
          <Text variant="secondary">{formatPercent(row.percent)}</Text>
        </View>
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
          {rows.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
          {rows.length > PREVIEW_ROW_COUNT && (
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

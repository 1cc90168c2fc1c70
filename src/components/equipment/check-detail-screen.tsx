import type { EquipmentCheckDetail } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { QueryScreen } from '@/components/common/query-content';
import { ContentColumn, Screen } from '@/components/common/screen';
import { LabeledValue } from '@/components/common/section';
import { Text } from '@/components/ui/text';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useEquipmentCheck } from '@/hooks/equipment/use-equipment-checks';
import { t } from '@/translations';

import { CheckResultBadge } from './check-badges';
import { CheckSummaryRow } from './check-summary-row';

/** Returns the missing and defective items first. */
function listRows({ items }: EquipmentCheckDetail) {
  return [
    ...items.filter(({ result }) => result !== 'ok'),
    ...items.filter(({ result }) => result === 'ok'),
  ].map((item) => ({ ...item, id: item.itemId }));
}

export function CheckDetailScreen({
  apparatusId,
  checkId,
}: {
  apparatusId: string;
  checkId: string;
}) {
  const query = useEquipmentCheck(apparatusId, checkId);
  const { data: apparatus } = useApparatus(apparatusId);
  const title = t('apparatus.check.title');

  return (
    <QueryScreen title={title} query={query}>
      {(check) => (
        <Screen title={title} subtitle={apparatus?.unitNumber}>
          <PagedList
            query={{ ...query, data: listRows(check) }}
            emptyState={null}
            header={
              <ContentColumn className="pt-3">
                <RowGroup>
                  <CheckSummaryRow check={check} />
                  {check.notes !== '' && (
                    <LabeledValue
                      className="px-4 py-3"
                      label={t('apparatus.check.notes')}
                      value={check.notes}
                    />
                  )}
                </RowGroup>
              </ContentColumn>
            }
            renderItem={({ name, serial, result, note }) => (
              <ListRow
                title={name}
                subtitle={serial ?? undefined}
                status={<CheckResultBadge result={result} />}
              >
                {note !== '' && (
                  <Text selectable className="text-sm">
                    {note}
                  </Text>
                )}
              </ListRow>
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

import type { DateOrder } from '@/api/schema';
import { RowGroup } from '@/components/common/list-row';
import { ScrollContent } from '@/components/common/scroll-content';
import { LabeledValue, Section } from '@/components/common/section';
import { SelectableRow } from '@/components/common/selectable-row';
import { findDateColumn } from '@/lib/import-preview';
import { t } from '@/translations';

import { type PreviewStepProps, StepHeading } from './step-layout';

const DATE_ORDERS: DateOrder[] = ['month_first', 'day_first', 'year_first'];

export function DatesStep({ wizard, preview }: PreviewStepProps) {
  const selectedOrder = wizard.pendingChanges?.dateOrder ?? preview.dateOrder;
  const column = findDateColumn(preview);

  return (
    <ScrollContent>
      <StepHeading step="dates" />
      {column && (
        <Section>
          <LabeledValue
            label={t('imports.dates.samples', { column: column.name })}
            value={column.sampleValues.join('\n')}
          />
        </Section>
      )}
      <RowGroup>
        {DATE_ORDERS.map((dateOrder) => (
          <SelectableRow
            key={dateOrder}
            role="radio"
            title={t(`imports.dates.orders.${dateOrder}.label`)}
            subtitle={t(`imports.dates.orders.${dateOrder}.example`)}
            isSelected={dateOrder === selectedOrder}
            onPress={() => wizard.editSettings({ dateOrder })}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

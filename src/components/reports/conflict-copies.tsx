import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { use, useRef } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { ScrollToViewContext } from '@/components/forms/field';
import { PhotoGrid } from '@/components/media/photo-grid';
import { NerisAnswerList } from '@/components/neris/neris-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDepartmentServices, useTimeZone } from '@/hooks/departments/use-department';
import { useConflictCopies } from '@/hooks/reports/use-report-drafts';
import { useReportReferences } from '@/hooks/reports/use-report-references';
import { formatDateTime } from '@/lib/instants';
import {
  getFieldLabel,
  isTimeField,
  pickFields,
  REPORT_FIELDS,
  type ReportField,
  type ReportFormValues,
} from '@/lib/report-form';
import type { ConflictCopy } from '@/stores/report-drafts';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface ReuseProps {
  /** Adds values to the editor. Without it, text can only be copied. */
  onReuse?: (values: Partial<ReportFormValues>) => void;
}

/** What the member had entered when another version of the report reached the server first. */
export function ConflictCopies({ incidentId, onReuse }: ReuseProps & { incidentId: string }) {
  return useConflictCopies(incidentId).map((copy) => (
    <ConflictCopyCard key={copy.id} copy={copy} onReuse={onReuse} />
  ));
}

function ConflictCopyCard({ copy, onReuse }: ReuseProps & { copy: ConflictCopy }) {
  const { reportDrafts } = useDepartmentServices();
  const deleteSheet = useDisclosure();
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);
  const fields = REPORT_FIELDS.filter((field) => field in copy.values);

  // Reload is pressed in the footer, from anywhere in a long form.
  function scrollIntoViewOnce() {
    if (viewRef.current && !hasScrolledRef.current) scrollToView?.(viewRef.current);
    hasScrolledRef.current = true;
  }

  function reuseFields(reusedFields: ReportField[]) {
    onReuse?.(pickFields(copy.values, reusedFields));
    const remainingFields = fields.filter((field) => !reusedFields.includes(field));
    reportDrafts.setConflictCopy({ ...copy, values: pickFields(copy.values, remainingFields) });
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={scrollIntoViewOnce}>
      <Card>
        <View className="bg-warning-tint px-4 py-3">
          <Text variant="heading" role="heading" className="text-warning">
            {t('reports.copy.title')}
          </Text>
          <Text variant="secondary" className="text-warning">
            {t('reports.copy.message')}
          </Text>
        </View>
        <View className="gap-1 px-4 pb-4 pt-1">
          {fields.map((field) => (
            <CopiedField
              key={field}
              field={field}
              values={copy.values}
              onReuse={onReuse && fields.length > 1 ? () => reuseFields([field]) : undefined}
            />
          ))}
          <View className="flex-row flex-wrap gap-2 pt-3">
            <Button
              variant="outline"
              color="danger"
              className="grow"
              label={t('common.delete')}
              onPress={deleteSheet.open}
            />
            {onReuse && (
              <Button
                className="grow"
                label={t('reports.copy.reuseAll')}
                onPress={() => reuseFields(fields)}
              />
            )}
          </View>
        </View>
      </Card>
      <ConfirmSheet
        isDestructive
        title={t('reports.copy.deleteTitle')}
        message={t('reports.copy.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => reportDrafts.setConflictCopy({ ...copy, values: {} })}
        {...deleteSheet.props}
      />
    </View>
  );
}

interface CopiedFieldProps {
  field: ReportField;
  values: Partial<ReportFormValues>;
  onReuse?: () => void;
}

function CopiedField({ field, values, onReuse }: CopiedFieldProps) {
  const timeZone = useTimeZone();
  const { personnel, apparatus } = useReportReferences(values);
  const label = getFieldLabel(field);

  function formatValue(text: string): string {
    if (field === 'personnelIds') return personnel.map(({ name }) => name).join(', ');
    if (field === 'apparatusIds') return apparatus.map(({ unitNumber }) => unitNumber).join(', ');
    return isTimeField(field) ? formatDateTime(text, timeZone) : text;
  }

  function renderValue() {
    if (field === 'photoKeys') return <PhotoGrid photoKeys={values.photoKeys ?? []} />;
    if (field === 'neris') return <NerisAnswerList section={values.neris ?? {}} />;
    return <Text selectable>{formatValue(String(values[field]))}</Text>;
  }

  async function copyText(text = '') {
    await setStringAsync(text);
    showToast(t('reports.copy.copied'));
  }

  return (
    <View>
      <View className="-mr-3 min-h-10 flex-row items-center">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        {(field === 'narrative' || field === 'actionsTaken') && (
          <IconButton
            icon={Copy}
            color="primary"
            label={t('reports.copy.copyField', { label })}
            onPress={() => copyText(values[field])}
          />
        )}
        {onReuse && (
          <IconButton
            icon={Plus}
            color="primary"
            label={t('reports.copy.reuseField', { label })}
            onPress={onReuse}
          />
        )}
      </View>
      {renderValue()}
    </View>
  );
}

import { View } from 'react-native';

import type { PrePlan } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { LabeledValue } from '@/components/common/section';
import { ScrollAnchor } from '@/components/forms/field';
import type { PrePlanField } from '@/lib/pre-plan-form';
import { describeNfpaRating } from '@/lib/pre-plans';
import { t } from '@/translations';

interface MergeNoticeProps {
  /** The other editor's version. Null when they deleted the pre-plan. */
  latest: PrePlan | null;
  conflictingFields: PrePlanField[];
}

function describeField(prePlan: PrePlan, field: PrePlanField): string | null {
  if (field === 'nfpaRating') return prePlan.nfpaRating && describeNfpaRating(prePlan.nfpaRating);
  if (field === 'floorPlanKey')
    return prePlan.floorPlanKey && t('prePlans.conflict.otherFloorPlan');
  return prePlan[field];
}

/** Scrolls into view after a reload, with the other editor's values that a save would replace. */
export function MergeNotice({ latest, conflictingFields }: MergeNoticeProps) {
  return (
    <View>
      <ScrollAnchor key={latest?.version} />
      {latest ? (
        <Notice
          title={t('prePlans.conflict.mergedTitle', { name: latest.updatedByName })}
          message={t(
            conflictingFields.length > 0
              ? 'prePlans.conflict.overlapMessage'
              : 'prePlans.conflict.mergedMessage',
          )}
        >
          {conflictingFields.map((field) => (
            <LabeledValue
              key={field}
              className="mt-2 rounded-lg bg-surface p-3"
              label={t(`prePlans.fields.${field}`)}
              value={describeField(latest, field) || t('prePlans.notRecorded')}
            />
          ))}
        </Notice>
      ) : (
        <Notice
          title={t('prePlans.conflict.deletedTitle')}
          message={t('prePlans.conflict.deletedMessage')}
        />
      )}
    </View>
  );
}

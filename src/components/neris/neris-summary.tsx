import { View } from 'react-native';

import type { NerisChecklistItem, NerisSection } from '@/api/schema';
import { QueryContent } from '@/components/common/query-content';
import { LabeledValue, Section } from '@/components/common/section';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useNerisCatalog } from '@/hooks/neris/use-neris';
import { applyDefaults, type NerisDefaults } from '@/lib/neris/answers';
import { buildChecklistRows } from '@/lib/neris/checklist';
import type { NerisGroup } from '@/lib/neris/fields';
import { formatAnswers } from '@/lib/neris/formatting';
import { buildGroups, NERIS_PARTS } from '@/lib/neris/groups';
import { t } from '@/translations';

import { NerisChecklist } from './neris-checklist';
import { NerisSectionFrame } from './neris-section-frame';

interface NerisSummaryProps extends NerisDefaults {
  answers: NerisSection | null;
  /** Null until the server has checked `answers`. */
  checklist: NerisChecklistItem[] | null;
}

/** A report's NERIS section, for reading. It renders nothing while NERIS is disabled. */
export function NerisSummary({ answers, checklist, ...defaults }: NerisSummaryProps) {
  const section = applyDefaults(answers, defaults);

  return (
    <NerisSectionFrame message={t('neris.description')}>
      {(catalog) => {
        const groups = buildGroups(section, catalog);
        return (
          <>
            <NerisChecklist
              rows={buildChecklistRows(checklist ?? [], groups)}
              isCurrent={checklist !== null}
            />
            {groups.map((group) => (
              <GroupSummary key={group.name} section={section} group={group} />
            ))}
          </>
        );
      }}
    </NerisSectionFrame>
  );
}

function GroupSummary({ section, group }: { section: NerisSection; group: NerisGroup }) {
  const answers = formatAnswers(section, group, useTimeZone());
  if (answers.length === 0) return null;

  return (
    <Section title={t(`neris.groups.${group.name}`)}>
      {answers.map((answer) => (
        <LabeledValue key={answer.label} {...answer} />
      ))}
    </Section>
  );
}

/** Lists every answer of a partial section, which may lack the incident types of its parts. */
export function NerisAnswerList({ section }: { section: NerisSection }) {
  const timeZone = useTimeZone();

  return (
    <View className="gap-2">
      <QueryContent isCompact query={useNerisCatalog()}>
        {(catalog) =>
          buildGroups(section, catalog, NERIS_PARTS)
            .flatMap((group) => formatAnswers(section, group, timeZone))
            .map((answer, index) => <LabeledValue key={index} {...answer} />)
        }
      </QueryContent>
    </View>
  );
}

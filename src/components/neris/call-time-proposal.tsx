import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useNerisEditor } from '@/hooks/neris/use-neris-editor';
import { formatTime } from '@/lib/instants';
import { t } from '@/translations';

const PROPOSED_FIELDS = ['callReceivedAt', 'callAnsweredAt'] as const;

/** Proposes the call times that Watchdesk does not record. Only a press stores them. */
export function CallTimeProposal() {
  const { section, proposedCallTime, changeAnswer } = useNerisEditor();
  const time = formatTime(proposedCallTime, useTimeZone());
  const emptyFields = PROPOSED_FIELDS.filter((name) => !section[name]);
  const subject = emptyFields.length > 1 ? 'both' : emptyFields[0];
  if (!subject) return null;

  return (
    <View className="gap-3 rounded-xl bg-primary-tint p-3">
      <Text variant="secondary" className="text-primary">
        {t(`neris.editor.proposals.${subject}`, { time })}
      </Text>
      <Button
        icon={Check}
        label={t('neris.editor.confirmTime', { time })}
        onPress={() => emptyFields.forEach((name) => changeAnswer(name, proposedCallTime))}
      />
    </View>
  );
}

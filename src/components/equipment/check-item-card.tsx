import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';

import type { EquipmentCheckResult, EquipmentDefect, EquipmentItem } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { Input } from '@/components/ui/input';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { CHECK_RESULT_TONES, CHECK_RESULTS, type CheckEntry } from '@/lib/equipment-checks';
import { joinDetails } from '@/lib/text';
import { TONE_CLASSES } from '@/lib/theme';
import { MAX_LONG_TEXT_LENGTH } from '@/lib/validation';
import { t } from '@/translations';

interface CheckItemCardProps {
  item: EquipmentItem;
  entry: CheckEntry | undefined;
  openDefect: EquipmentDefect | undefined;
  onChange: (itemId: string, entry: CheckEntry) => void;
}

export const CheckItemCard = memo(function CheckItemCard({
  item,
  entry,
  openDefect,
  onChange,
}: CheckItemCardProps) {
  const { id, name, serial } = item;

  function selectResult(result: EquipmentCheckResult) {
    onChange(id, { result, note: entry?.note ?? '' });
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  return (
    <Card className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        {serial !== null && (
          <Text variant="secondary" className="shrink">
            {serial}
          </Text>
        )}
      </View>
      {openDefect && (
        <Text variant="secondary" className="text-danger">
          {joinDetails(
            t('apparatus.defects.alreadyReported', {
              result: t(`apparatus.check.results.${openDefect.result}`),
            }),
            openDefect.note,
          )}
        </Text>
      )}
      <View role="radiogroup" aria-label={name} className="flex-row gap-2">
        {CHECK_RESULTS.map((result) => (
          <ResultButton
            key={result}
            name={name}
            result={result}
            isSelected={entry?.result === result}
            onPress={() => selectResult(result)}
          />
        ))}
      </View>
      {entry && entry.result !== 'ok' && (
        <Input
          multiline
          aria-label={t('apparatus.check.itemNote', { name })}
          placeholder={t('apparatus.check.itemNotePlaceholder')}
          maxLength={MAX_LONG_TEXT_LENGTH}
          className="min-h-12"
          value={entry.note}
          onChangeText={(note) => onChange(id, { ...entry, note })}
        />
      )}
    </Card>
  );
});

interface ResultButtonProps {
  name: string;
  result: EquipmentCheckResult;
  isSelected: boolean;
  onPress: () => void;
}

function ResultButton({ name, result, isSelected, onPress }: ResultButtonProps) {
  const label = t(`apparatus.check.results.${result}`);
  const selectedTextClass = result === 'missing' ? 'text-on-warning-fill' : 'text-on-fill';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('apparatus.check.itemResult', { name, result: label })}
      onPress={onPress}
      className={cn(
        'min-h-14 flex-1 items-center justify-center rounded-lg border px-1',
        isSelected
          ? ['border-transparent', TONE_CLASSES[CHECK_RESULT_TONES[result]].fill]
          : 'border-input-border bg-surface',
      )}
    >
      <Text
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={cn(isSelected && selectedTextClass)}
      >
        {label}
      </Text>
    </Pressable>
  );
}

import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NfpaRating } from '@/api/schema';
import { Text } from '@/components/ui/text';
import { describeNfpaRating } from '@/lib/pre-plans';
import { t } from '@/translations';

/** The NFPA 704 placard, `size` points from corner to corner: a 2 by 2 grid, rotated 45 degrees. */
export function NfpaDiamond({ rating, size }: { rating: NfpaRating; size: number }) {
  const sideLength = size / Math.SQRT2;
  const { specialHazards } = rating;
  const symbolSize = size * (specialHazards.length > 1 ? 0.1 : 0.18);

  const renderDegree = (degree: number, className: string) => (
    <Text
      variant="title"
      allowFontScaling={false}
      className={className}
      style={{ fontSize: size * 0.24, lineHeight: size * 0.3 }}
    >
      {degree}
    </Text>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('prePlans.nfpa.diamondLabel', { rating: describeNfpaRating(rating) })}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View
        className="gap-px bg-nfpa-ink p-px"
        style={{ width: sideLength, height: sideLength, transform: [{ rotate: '45deg' }] }}
      >
        <View className="flex-1 flex-row gap-px">
          <Quadrant className="bg-nfpa-flammability">
            {renderDegree(rating.flammability, 'text-on-fill')}
          </Quadrant>
          <Quadrant className="bg-nfpa-instability">
            {renderDegree(rating.instability, 'text-nfpa-ink')}
          </Quadrant>
        </View>
        <View className="flex-1 flex-row gap-px">
          <Quadrant className="bg-nfpa-health">
            {renderDegree(rating.health, 'text-on-fill')}
          </Quadrant>
          <Quadrant className="bg-nfpa-special">
            {specialHazards.map((hazard) => (
              <Text
                key={hazard}
                variant="title"
                allowFontScaling={false}
                className={cn('text-nfpa-ink', hazard === 'water_reactive' && 'line-through')}
                style={{ fontSize: symbolSize, lineHeight: symbolSize * 1.15 }}
              >
                {t(`prePlans.nfpa.symbols.${hazard}`)}
              </Text>
            ))}
          </Quadrant>
        </View>
      </View>
    </View>
  );
}

function Quadrant({ className, children }: { className: string; children: ReactNode }) {
  return (
    <View className={cn('flex-1 items-center justify-center', className)}>
      <View className="items-center" style={{ transform: [{ rotate: '-45deg' }] }}>
        {children}
      </View>
    </View>
  );
}

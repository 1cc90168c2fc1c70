import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { useTheme } from '@/hooks/common/use-theme';
import type { ColorName } from '@/lib/theme';

interface IconProps {
  as: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ as: Glyph, color = 'foreground', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
});

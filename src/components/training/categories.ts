import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shield from 'lucide-react-native/icons/shield';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { TrainingCategory } from '@/api/schema';
import { TRAINING_CATEGORIES } from '@/lib/training';
import { t } from '@/translations';

export const CATEGORY_ICONS: Record<TrainingCategory, LucideIcon> = {
  company: Flame,
  facility: Warehouse,
  officer: Shield,
  driver: Truck,
  hazmat: Biohazard,
  ems: HeartPulse,
  other: BookOpen,
};

export const CATEGORY_OPTIONS = TRAINING_CATEGORIES.map((value) => ({
  value,
  label: t(`training.categories.${value}`),
}));

import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Building from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { EntityType } from '@/api/schema';
import { t } from '@/translations';

export const ENTITY_TYPE_ICONS: Record<EntityType, LucideIcon> = {
  note: NotebookPen,
  incident: Siren,
  report: FileText,
  member: UserRound,
  apparatus: Truck,
  training_session: GraduationCap,
  certification: Award,
  occupancy: Building,
  inspection: ClipboardCheck,
  invite: Ticket,
  station: Warehouse,
  department: Settings,
};

export const ENTITY_TYPE_OPTIONS = (Object.keys(ENTITY_TYPE_ICONS) as EntityType[]).map(
  (value) => ({ value, label: t(`activity.entityTypes.${value}`) }),
);

import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IncidentType, ResponderState } from '@/api/schema';

export const INCIDENT_TYPE_ICONS: Record<IncidentType, LucideIcon> = {
  fire: Flame,
  ems: HeartPulse,
  rescue: LifeBuoy,
  hazmat: Biohazard,
  service: Wrench,
  other: CircleEllipsis,
};

export const RESPONDER_STATE_ICONS: Record<ResponderState, LucideIcon> = {
  responding: Navigation,
  on_scene: MapPin,
  cleared: LogOut,
};

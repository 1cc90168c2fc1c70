import Ambulance from 'lucide-react-native/icons/ambulance';
import Car from 'lucide-react-native/icons/car';
import Ship from 'lucide-react-native/icons/ship';
import Truck from 'lucide-react-native/icons/truck';

import { IconTile } from '@/components/ui/icon-tile';

// `kind` is free text, so the icon follows the words that departments commonly use.
const KIND_ICONS = [
  { pattern: /\b(ambulance|medic|ems)\b/i, icon: Ambulance },
  { pattern: /boat|marine/i, icon: Ship },
  { pattern: /\b(command|chief|car|suv|utility)\b/i, icon: Car },
];

export function ApparatusIcon({ kind }: { kind: string }) {
  return <IconTile icon={KIND_ICONS.find(({ pattern }) => pattern.test(kind))?.icon ?? Truck} />;
}

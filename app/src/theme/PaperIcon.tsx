import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

const ICONS_BY_MATERIAL_NAME: Record<string, LucideIcon> = {
  check: Check,
  'chevron-down': ChevronDown,
  close: X,
  magnify: Search,
};

/** Renders Paper's built-in icons with Lucide. */
export function PaperIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}) {
  const Icon = ICONS_BY_MATERIAL_NAME[name];
  return Icon ? <Icon color={color} size={size} /> : null;
}

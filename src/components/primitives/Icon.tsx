import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useColors, type ColorName } from '../theme';

// Imported one by one: the package's index would put every icon in the bundle.
const ICONS = {
  home: House,
  centre: MapPin,
  search: Search,
  desk: ClipboardList,
  settings: Settings,
  bell: Bell,
  star: Star,
  back: ChevronLeft,
  next: ChevronRight,
  down: ChevronDown,
  plus: Plus,
  minus: Minus,
  share: Share2,
  copy: Copy,
  check: Check,
  offline: WifiOff,
  alert: TriangleAlert,
  info: Info,
  locate: LocateFixed,
  joined: UserPlus,
  left: UserMinus,
  cancelled: CalendarX,
  unblock: LockOpen,
  manage: SlidersHorizontal,
  call: Phone,
  directions: Navigation,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({ name, color = 'text', size = 22, isFilled = false }: Props) {
  const Drawing = ICONS[name];
  const paint = useColors()[color];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={paint}
      fill={isFilled ? paint : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
});

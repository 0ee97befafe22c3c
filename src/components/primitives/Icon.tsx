import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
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
  manage: SlidersHorizontal,
  call: Phone,
  directions: Navigation,
  chat: MessageCircle,
  send: SendHorizontal,
  report: Flag,
  map: MapIcon,
  list: List,
  close: X,
  block: Ban,
  camera: Camera,
  flip: SwitchCamera,
  library: Images,
  person: User,
  friends: Users,
  calendar: CalendarDays,
  addToCalendar: CalendarPlus,
  clock: Clock,
  repeat: Repeat,
  move: Move,
  edit: Pencil,
  remove: Trash2,
  cash: Banknote,
  card: CreditCard,
  chart: ChartColumn,
  download: Download,
  print: Printer,
  history: History,
  waiting: Hourglass,
  organiser: Crown,
  note: StickyNote,
  link: Link,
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

// Each icon has its own import, because the package's root adds 2 MB to the bundle.
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import AtSign from 'lucide-react-native/icons/at-sign';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bike from 'lucide-react-native/icons/bike';
import Building2 from 'lucide-react-native/icons/building-2';
import Bus from 'lucide-react-native/icons/bus';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Cpu from 'lucide-react-native/icons/cpu';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileText from 'lucide-react-native/icons/file-text';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Replace from 'lucide-react-native/icons/replace';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Satellite from 'lucide-react-native/icons/satellite';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signal from 'lucide-react-native/icons/signal';
import Siren from 'lucide-react-native/icons/siren';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Tractor from 'lucide-react-native/icons/tractor';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export {
  Archive,
  ArrowDown,
  ArrowLeft,
  ArrowLeftRight,
  ArrowRight,
  AtSign,
  BatteryMedium,
  BellOff,
  Building2,
  Calendar,
  CalendarClock,
  CalendarDays,
  CalendarRange,
  CalendarSearch,
  CalendarX,
  Camera,
  CameraOff,
  Check,
  ChevronRight,
  Circle,
  CircleAlert,
  CircleCheck,
  CircleDot,
  CircleX,
  ClipboardCheck,
  Clock,
  CloudOff,
  CloudUpload,
  Cpu,
  EllipsisVertical,
  ExternalLink,
  Eye,
  EyeOff,
  FileText,
  Flashlight,
  FlashlightOff,
  Info,
  KeyRound,
  Link,
  ListChecks,
  Lock,
  LogOut,
  Mail,
  MapPin,
  Minus,
  Package,
  PackagePlus,
  Paperclip,
  Pencil,
  Phone,
  Plus,
  Radio,
  RefreshCw,
  Replace,
  RotateCcw,
  Satellite,
  ScanBarcode,
  ScanLine,
  Search,
  SearchX,
  Share2,
  ShieldCheck,
  Signal,
  Siren,
  ToggleRight,
  Trash,
  TriangleAlert,
  Truck,
  Undo2,
  Unlink,
  User,
  UserCheck,
  UserPlus,
  UserX,
  Users,
  WifiOff,
  Wrench,
  X,
  Zap,
};

export const VEHICLE_TYPE_ICONS = {
  car: Car,
  truck: Truck,
  bus: Bus,
  two_wheeler: Bike,
  other: Tractor,
};

export const DOCUMENT_KIND_ICONS = {
  registration: IdCard,
  insurance: ShieldCheck,
  permit: FileBadge,
  fitness: Gauge,
  pollution: Leaf,
  other: FileText,
};

export function getCustomerIcon(customer) {
  return customer.company ? Building2 : User;
}

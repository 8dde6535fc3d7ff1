import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import Gauge from 'lucide-react-native/icons/gauge';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import History from 'lucide-react-native/icons/history';
import Import from 'lucide-react-native/icons/import';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListX from 'lucide-react-native/icons/list-x';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Maximize from 'lucide-react-native/icons/maximize';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

/** Each meaning's glyph. A note type is the name of its own icon. */
export const GLYPHS = {
  add: Plus,
  alarm: AlarmClock,
  archive: Archive,
  audio: Mic,
  back: ArrowLeft,
  backup: Save,
  bell: Bell,
  bellOff: BellOff,
  bellRinging: BellRing,
  calendar: Calendar,
  categories: Tags,
  category: Tag,
  check: Check,
  checklist: ListChecks,
  chevronDown: ChevronDown,
  chevronUp: ChevronUp,
  clear: BrushCleaning,
  clock: Clock,
  close: X,
  cloudOff: CloudOff,
  convert: ArrowLeftRight,
  delete: Trash2,
  deleteChecked: ListX,
  drag: GripVertical,
  duplicate: Copy,
  edit: Pencil,
  eraser: Eraser,
  export: FolderOutput,
  fit: Maximize,
  folder: Folder,
  forward: ChevronRight,
  hide: EyeOff,
  history: History,
  import: Import,
  info: Info,
  key: KeyRound,
  lock: Lock,
  micOff: MicOff,
  more: EllipsisVertical,
  moveDown: ArrowDown,
  moveUp: ArrowUp,
  notes: NotebookText,
  pause: Pause,
  pin: Pin,
  play: Play,
  power: Power,
  privacy: ShieldCheck,
  redo: Redo2,
  repeat: Repeat,
  restore: ArchiveRestore,
  search: Search,
  selectAll: CheckCheck,
  settings: Settings,
  share: Share2,
  show: Eye,
  sink: ListEnd,
  sketch: PencilLine,
  skipBack: RotateCcw,
  skipForward: RotateCw,
  sort: ArrowDownUp,
  speed: Gauge,
  stop: Square,
  text: FileText,
  uncheck: SquareDashed,
  undo: Undo2,
  unlock: LockOpen,
  unpin: PinOff,
  wake: Zap,
  warning: TriangleAlert,
  write: NotebookPen,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

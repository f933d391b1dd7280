import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HardHat from 'lucide-react-native/icons/hard-hat';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Imported by path, because the package's index adds every icon to the bundle. */
const ICONS = {
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
  bellOff: BellOff,
  chartLine: ChartLine,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  circleCheck: CircleCheck,
  circleDashed: CircleDashed,
  clock: Clock,
  droplet: Droplet,
  flaskConical: FlaskConical,
  hardHat: HardHat,
  history: History,
  info: Info,
  lightbulb: Lightbulb,
  listChecks: ListChecks,
  lock: Lock,
  minus: Minus,
  octagonAlert: OctagonAlert,
  pencil: Pencil,
  plus: Plus,
  searchX: SearchX,
  settings: Settings,
  shieldCheck: ShieldCheck,
  slidersHorizontal: SlidersHorizontal,
  sparkles: Sparkles,
  trash: Trash,
  triangleAlert: TriangleAlert,
  x: X,
};
export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export const Icon = memo(function Icon({ name, color = 'text', size = 20 }: Props): ReactNode {
  const Glyph = ICONS[name];
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

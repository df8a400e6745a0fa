import Bird from 'lucide-react-native/icons/bird';
import Bug from 'lucide-react-native/icons/bug';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Microscope from 'lucide-react-native/icons/microscope';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Shapes from 'lucide-react-native/icons/shapes';
import Shell from 'lucide-react-native/icons/shell';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Snail from 'lucide-react-native/icons/snail';
import Sprout from 'lucide-react-native/icons/sprout';
import Squirrel from 'lucide-react-native/icons/squirrel';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Turtle from 'lucide-react-native/icons/turtle';
import Wheat from 'lucide-react-native/icons/wheat';
import Worm from 'lucide-react-native/icons/worm';

import type { IconComponent } from '@/components/Icon';
import {
  AmphibianIcon,
  ButterflyIcon,
  DragonflyIcon,
  FungusIcon,
  SpiderIcon,
} from '@/components/icons/groupIcons';
import type { TaxonSummary } from '@/types/taxon';

const ICONS_BY_NAME = new Map<string, IconComponent>([
  ['animalia', PawPrint],
  ['mammalia', PawPrint],
  ['rodentia', Squirrel],
  ['lagomorpha', Rabbit],
  ['aves', Bird],
  ['reptilia', Turtle],
  ['squamata', Turtle],
  ['testudines', Turtle],
  ['amphibia', AmphibianIcon],
  ['actinopterygii', Fish],
  ['elasmobranchii', Fish],
  ['petromyzonti', Fish],
  ['arthropoda', Bug],
  ['lepidoptera', ButterflyIcon],
  ['odonata', DragonflyIcon],
  ['arachnida', SpiderIcon],
  ['malacostraca', Shrimp],
  ['mollusca', Snail],
  ['bivalvia', Shell],
  ['annelida', Worm],
  ['plantae', Leaf],
  ['magnoliopsida', Flower],
  ['liliopsida', Flower],
  ['fagales', TreeDeciduous],
  ['poales', Wheat],
  ['pinopsida', TreePine],
  ['bryophyta', Sprout],
  ['marchantiophyta', Sprout],
  ['fungi', FungusIcon],
  ['bacteria', Microscope],
  ['chromista', Microscope],
  ['protozoa', Microscope],
]);

/** Returns the icon of the deepest group in `pathNames` that has one. The root comes first. */
export function getGroupIcon(pathNames: readonly string[]): IconComponent {
  const icons = pathNames.map((name) => ICONS_BY_NAME.get(name.toLowerCase()));
  return icons.findLast((icon) => icon !== undefined) ?? Shapes;
}

export function getPathIcon(path: readonly TaxonSummary[]): IconComponent {
  return getGroupIcon(path.map(({ name }) => name));
}

import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bot from 'lucide-react-native/icons/bot';
import Box from 'lucide-react-native/icons/box';
import Car from 'lucide-react-native/icons/car';
import Cog from 'lucide-react-native/icons/cog';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Cpu from 'lucide-react-native/icons/cpu';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Lamp from 'lucide-react-native/icons/lamp';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rocket from 'lucide-react-native/icons/rocket';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Shapes from 'lucide-react-native/icons/shapes';
import Swords from 'lucide-react-native/icons/swords';
import Wrench from 'lucide-react-native/icons/wrench';

/** The keys are stored in library records, so they must not change. */
const ICONS_BY_NAME = new Map<string, LucideIcon>([
  ['box', Box],
  ['wrench', Wrench],
  ['ruler', Ruler],
  ['robot', Bot],
  ['gift', Gift],
  ['hammer', Hammer],
  ['house', House],
  ['gear', Cog],
  ['puzzle', Puzzle],
  ['gamepad', Gamepad2],
  ['swords', Swords],
  ['car', Car],
  ['plane', Plane],
  ['rocket', Rocket],
  ['chip', Cpu],
  ['lamp', Lamp],
  ['flower', Flower2],
  ['paw', PawPrint],
  ['scan', ScanLine],
  ['shapes', Shapes],
  ['archive', Archive],
  ['kitchen', CookingPot],
  ['palette', Palette],
  ['school', GraduationCap],
]);

export const LIBRARY_ICON_NAMES = [...ICONS_BY_NAME.keys()];
export const DEFAULT_LIBRARY_ICON_NAME = 'box';

/** A name from a newer version of the app gets the default icon. */
export function getLibraryIcon(name: string): LucideIcon {
  return ICONS_BY_NAME.get(name) ?? Box;
}

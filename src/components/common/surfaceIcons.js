import AppWindow from 'lucide-react-native/icons/app-window';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import SquareDashed from 'lucide-react-native/icons/square-dashed';

export const SURFACE_ICONS = {
  window: AppWindow,
  wall: BrickWall,
  door: DoorClosed,
  other: SquareDashed,
};

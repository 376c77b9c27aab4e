import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';

export const kindIcons = { offers: Tag, newProducts: Gift, promos: Heart, orderUpdates: Truck };

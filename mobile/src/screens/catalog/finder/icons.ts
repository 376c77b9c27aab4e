import type { Occasion, Recipient } from '@giftshop/contract/catalog/vocabulary';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Award from 'lucide-react-native/icons/award';
import Baby from 'lucide-react-native/icons/baby';
import Blocks from 'lucide-react-native/icons/blocks';
import Cake from 'lucide-react-native/icons/cake';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gem from 'lucide-react-native/icons/gem';
import Glasses from 'lucide-react-native/icons/glasses';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mars from 'lucide-react-native/icons/mars';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Smile from 'lucide-react-native/icons/smile';
import TreePine from 'lucide-react-native/icons/tree-pine';
import UsersRound from 'lucide-react-native/icons/users-round';
import Venus from 'lucide-react-native/icons/venus';
import Wine from 'lucide-react-native/icons/wine';

export const choiceIcons: Record<'recipients' | 'occasions', Record<string, LucideIcon>> = {
  recipients: {
    her: Venus,
    him: Mars,
    mom: Flower2,
    dad: Glasses,
    grandparents: Armchair,
    couples: HeartHandshake,
    kids: Blocks,
    baby: Baby,
    friends: Smile,
    family: UsersRound,
    pets: PawPrint,
  } satisfies Record<Recipient, LucideIcon>,
  occasions: {
    christmas: TreePine,
    birthday: Cake,
    anniversary: Wine,
    wedding: Gem,
    valentines: Heart,
    mothersDay: Flower2,
    fathersDay: Award,
    newBaby: Baby,
    graduation: GraduationCap,
    newHome: KeyRound,
    thankYou: HandHeart,
  } satisfies Record<Occasion, LucideIcon>,
};

import type { LucideIcon } from 'lucide-react-native';
import { Chip, ChipGroup } from '../primitives/Chip';

interface Props {
  phrases: string[];
  icon?: LucideIcon;
  onChoose: (phrase: string) => void;
}

export function PhraseChips({ phrases, icon, onChoose }: Props) {
  return (
    <ChipGroup>
      {phrases.map((phrase) => (
        <Chip key={phrase} outlined label={phrase} icon={icon} onPress={() => onChoose(phrase)} />
      ))}
    </ChipGroup>
  );
}

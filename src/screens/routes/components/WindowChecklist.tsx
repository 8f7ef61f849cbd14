import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StopRow } from '../../../components/StopRow';
import { Icon } from '../../../components/ui/Icon';
import { palette } from '../../../core/tokens';
import { useTour } from '../../../shared/useTour';

interface Props {
  chosenIds: string[];
  onToggle: (windowId: string) => void;
}

export function WindowChecklist({ chosenIds, onToggle }: Props): ReactNode {
  return useTour().stops.map(stop => {
    const chosen = chosenIds.includes(stop.window.id);
    return (
      <StopRow
        key={stop.window.id}
        stop={stop}
        role="checkbox"
        aria-checked={chosen}
        trailing={
          <Icon
            icon={chosen ? SquareCheck : Square}
            size={24}
            colour={chosen ? palette.candle : palette.edge}
          />
        }
        onPress={() => onToggle(stop.window.id)}
      />
    );
  });
}

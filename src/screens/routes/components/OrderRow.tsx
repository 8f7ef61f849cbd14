import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StopBadge } from '../../../components/StopBadge';
import { Icon } from '../../../components/ui/Icon';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Text } from '../../../components/ui/Text';
import { palette } from '../../../core/tokens';
import type { Stop } from '../../../core/tour';
import { useWording } from '../../../shared/useWording';

interface Props {
  stop: Stop;
  index: number;
  isLast: boolean;
  lifted: boolean;
  onGrab: () => void;
  onMove: (place: number) => void;
}

export function OrderRow({ stop, index, isLast, lifted, onGrab, onMove }: Props): ReactNode {
  const { t, local } = useWording();
  const title = local(stop.window.title);
  return (
    <View className={`flex-row gap-2 rounded-control ${lifted ? 'bg-candleWash' : 'bg-night'}`}>
      {/* Keyboards and screen readers have the two buttons instead. */}
      <View
        testID={`handle-${stop.window.id}`}
        className="flex-row items-center web:cursor-grab web:touch-none"
        onStartShouldSetResponder={() => true}
        onResponderGrant={onGrab}
      >
        <Icon icon={GripVertical} colour={palette.ash} />
        <StopBadge stop={stop} visited={false} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-1 py-2">
        <Text variant="smallStrong" className="max-w-full shrink grow basis-[7rem] web:select-none">
          {title}
        </Text>
        <View className="ml-auto flex-row gap-1">
          <RoundButton
            icon={ArrowUp}
            label={t('routes.editor.moveUp', { title })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <RoundButton
            icon={ArrowDown}
            label={t('routes.editor.moveDown', { title })}
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </View>
      </View>
    </View>
  );
}

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Text } from '../../../components/ui/Text';
import { toRadians } from '../../../core/geo';
import { useWording } from '../../../shared/useWording';
import type { OverlayControl } from '../useOverlay';

const ROWS = [
  [
    ['left', ArrowLeft, { x: -16 }],
    ['right', ArrowRight, { x: 16 }],
    ['up', ArrowUp, { y: -16 }],
    ['down', ArrowDown, { y: 16 }],
  ],
  [
    ['smaller', ZoomOut, { scale: 1 / 1.15 }],
    ['larger', ZoomIn, { scale: 1.15 }],
    ['anticlockwise', RotateCcw, { rotation: toRadians(-1.5) }],
    ['clockwise', RotateCw, { rotation: toRadians(1.5) }],
  ],
] as const;

/** What two fingers do, as buttons. */
export function LineUpPanel({ control }: { control: OverlayControl }): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-2 px-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="gap-1">
          {ROWS.map((row, index) => (
            <View key={index} className="flex-row gap-1">
              {row.map(([name, icon, nudge]) => (
                <RoundButton
                  key={name}
                  icon={icon}
                  label={t(`ar.nudge.${name}`)}
                  onPress={() => control.nudge(nudge)}
                />
              ))}
            </View>
          ))}
        </View>
        <RoundButton icon={Undo2} label={t('ar.reset')} onPress={control.reset} />
      </View>
      <Text variant="fine" tone="ash">
        {t('ar.lineUpHelp')}
      </Text>
    </View>
  );
}

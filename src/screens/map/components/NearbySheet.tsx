import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, use, useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/ui/Icon';
import { sheetLook } from '../../../components/ui/sheetLook';
import { Tappable } from '../../../components/ui/Tappable';
import { palette } from '../../../core/tokens';
import { useWording } from '../../../shared/useWording';
import { NearbyList, NearbyTitle } from './NearbyList';
import { useNearby } from './useNearby';

/** Of the closed sheet at the usual text size, until it has been measured. */
export const PEEK_HEIGHT = 69;

// The sheet takes its handle as a component without props.
const HandleContent = createContext<ReactNode>(null);
const Handle = (): ReactNode => use(HandleContent);
// The library's own ground announces itself as a slider, in English.
const Ground = ({ style }: Pick<ViewProps, 'style'>): ReactNode => (
  <View
    pointerEvents="none"
    style={[style, { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }]}
  />
);

interface Props {
  peekHeight: number;
  onPeekHeight: (height: number) => void;
  /** Stands above the list. */
  children: ReactNode;
}

export function NearbySheet({ peekHeight, onPeekHeight, children }: Props): ReactNode {
  const { t } = useWording();
  const nearby = useNearby();
  const sheet = useRef<BottomSheet>(null);
  const [open, setOpen] = useState(false);
  const snapPoints = useMemo(() => [peekHeight, '72%'], [peekHeight]);
  const raised = useSharedValue(0);
  useAnimatedReaction(
    () => raised.get() > 0.02,
    (isRaised, before) => isRaised !== (before ?? false) && scheduleOnRN(setOpen, isRaised),
  );

  // A browser sends a click at the end of a drag on the handle, which must not undo the drag.
  const grabbedAt = useRef<number>(undefined);
  const toggle = (): void => {
    const wasDragged = Math.abs(raised.get() - (grabbedAt.current ?? raised.get())) > 0.1;
    grabbedAt.current = undefined;
    if (wasDragged) return;
    setOpen(!open);
    sheet.current?.snapToIndex(open ? 0 : 1);
  };
  const handle = (
    <View
      className="px-gutter"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onPeekHeight(layout.height)}
    >
      <Tappable
        aria-label={t('map.nearby')}
        aria-expanded={open}
        onPress={toggle}
        onPointerDown={({ nativeEvent }) => {
          grabbedAt.current = nativeEvent.pointerType === 'mouse' ? raised.get() : undefined;
        }}
        className="pb-2.5 pt-2"
      >
        <View
          className="mb-0.5 h-1 self-center rounded-full"
          style={sheetLook.handleIndicatorStyle}
        />
        <View className="flex-row items-center gap-3">
          <NearbyTitle {...nearby} />
          <Icon icon={open ? ChevronDown : ChevronUp} colour={palette.candle} />
        </View>
      </Tappable>
    </View>
  );

  return (
    <HandleContent value={handle}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        animatedIndex={raised}
        animateOnMount={false}
        enableDynamicSizing={false}
        handleComponent={Handle}
        backgroundComponent={Ground}
        backgroundStyle={sheetLook.backgroundStyle}
      >
        <BottomSheetScrollView onScroll={nearby.handlers.onScroll}>
          {open && (
            <View className="gap-2 px-gutter">
              {children}
              <NearbyList {...nearby} />
            </View>
          )}
        </BottomSheetScrollView>
      </BottomSheet>
    </HandleContent>
  );
}

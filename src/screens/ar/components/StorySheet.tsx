import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, type KeyboardEvent, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusArea } from '../../../components/FocusArea';
import { Passage } from '../../../components/subject/Passage';
import { SubjectHeading } from '../../../components/subject/SubjectHeading';
import { RoundButton } from '../../../components/ui/RoundButton';
import { Sheet } from '../../../components/ui/Sheet';
import { metrics } from '../../../core/tokens';
import type { Stop } from '../../../core/tour';
import { useViewport } from '../../../shared/useViewport';
import { useWording } from '../../../shared/useWording';

// One snap point each: resting below a higher one, the sheet hides the story's end off screen.
const SNAP_POINTS = ['66%'];
const LOW_SNAP_POINTS = ['92%'];

export function StorySheet({ stop, onClose }: { stop: Stop; onClose: () => void }): ReactNode {
  const { t } = useWording();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useViewport();
  const isLow = height < 500;
  const { subject, window } = stop;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
  const onKeyDown = ({ key }: KeyboardEvent): void => void (key === 'Escape' && onClose());

  return (
    <Sheet
      snapPoints={isLow ? LOW_SNAP_POINTS : SNAP_POINTS}
      topInset={top}
      enablePanDownToClose
      onClose={onClose}
      containerStyle={{
        marginHorizontal: Math.max(left, right, isLow ? 0 : (width - metrics.measure) / 2),
      }}
    >
      <BottomSheetScrollView>
        <FocusArea
          {...{ onKeyDown }}
          role="dialog"
          aria-label={t('ar.story')}
          className="gap-5 px-gutter"
          style={{ paddingBottom: bottom + 24 }}
        >
          <View className="flex-row gap-3">
            <View className="flex-1">
              <SubjectHeading subject={subject} />
            </View>
            <RoundButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <Passage heading={t(`place.story.${subject.kind}`)} text={subject.story} />
          <Passage heading={t('place.whyHere')} text={window.whyHere} />
          <Passage heading={t('place.significance')} text={subject.significance} />
        </FocusArea>
      </BottomSheetScrollView>
    </Sheet>
  );
}

import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { RoundButton } from '../../components/ui/RoundButton';
import type { ScreenProps } from '../../shared/useAppNavigation';
import { useTour } from '../../shared/useTour';
import { useViewport } from '../../shared/useViewport';
import { useWording } from '../../shared/useWording';
import { toggleBookmark, useBookmarkStore } from '../../stores/bookmarkStore';
import { FilmStage } from './components/FilmStage';
import { PageStage } from './components/PageStage';
import { SourceDetails } from './components/SourceDetails';

export function SourceScreen({ route }: ScreenProps<'Source'>): ReactNode {
  const { sourceId } = route.params;
  const source = useTour().sourceById.get(sourceId);
  const { t } = useWording();
  const { landscape } = useViewport();
  const bookmarked = useBookmarkStore(({ value }) => value.some(b => b.sourceId === sourceId));
  if (!source) return <NotFound />;
  const Stage = source.type === 'film' ? FilmStage : PageStage;

  // The stage stands outside the scrolling part, so that panning a picture never scrolls the page.
  return (
    <Screen
      ownScrolling
      fullWidth
      title={t(`sources.type.${source.type}`)}
      actions={
        <RoundButton
          icon={Star}
          label={t('sources.bookmark')}
          on={bookmarked}
          onPress={() => void toggleBookmark(sourceId)}
        />
      }
    >
      <View key={sourceId} className={`flex-1 ${landscape ? 'flex-row' : 'flex-col'}`}>
        <View className="flex-[3]">
          <Stage source={source} />
        </View>
        <View className="flex-[2]">
          <ScrollView tabIndex={0}>
            <SourceDetails source={source} />
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

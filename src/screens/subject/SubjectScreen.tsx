import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroPage } from '../../components/hero/HeroPage';
import { NotFound } from '../../components/NotFound';
import { MediaButtons } from '../../components/subject/MediaButtons';
import { Passage } from '../../components/subject/Passage';
import { TimelineCard } from '../../components/subject/TimelineCard';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { stopsOf } from '../../core/subjects';
import type { ScreenProps } from '../../shared/useAppNavigation';
import { useLocationWatch } from '../../shared/useLocationWatch';
import { useTour } from '../../shared/useTour';
import { useWording } from '../../shared/useWording';
import { FactsCard } from './components/FactsCard';
import { RelatedCard } from './components/RelatedCard';
import { WindowButton } from './components/WindowButton';

export function SubjectScreen({ route }: ScreenProps<'Subject'>): ReactNode {
  const { t, local, date } = useWording();
  const tour = useTour();
  useLocationWatch();
  const subject = tour.subjectById.get(route.params.subjectId);
  const stops = subject ? stopsOf(tour, subject) : [];
  const [firstStop] = stops;
  if (!subject || !firstStop) return <NotFound />;

  return (
    <HeroPage
      key={subject.id}
      overlay={firstStop.overlays[1] ?? firstStop.overlays[0]}
      eyebrow={t(`common.kind.${subject.kind}`)}
      title={local(subject.title)}
      subtitle={<Text variant="caption">{date(subject.date)}</Text>}
      lead={<Passage heading={t(`place.story.${subject.kind}`)} text={subject.story} />}
      actions={stops.map(stop => (
        <WindowButton key={stop.window.id} window={stop.window} main={stop === firstStop} />
      ))}
    >
      <Card highlighted>
        <Passage heading={t('place.significance')} text={subject.significance} />
      </Card>
      <FactsCard facts={subject.facts} />
      <RelatedCard subject={subject} />
      {stops.map(({ window }) => (
        <View key={window.id} className="flex-row flex-wrap gap-2">
          {stops.length > 1 && (
            <Text variant="label" tone="ash" className="w-full">
              {t('common.windowNumber', { number: window.number })}
            </Text>
          )}
          <MediaButtons window={window} />
        </View>
      ))}
      <TimelineCard subject={subject} />
    </HeroPage>
  );
}

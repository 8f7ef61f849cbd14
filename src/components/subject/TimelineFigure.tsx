import { useState, type ReactNode } from 'react';
import { Text, View, type DimensionValue } from 'react-native';
import type { Subject } from '../../core/model/content';
import { dateWords } from '../../core/texts/dates';
import { labelled, type AxisStretch } from '../../core/timeline';
import { useTour } from '../../shared/useTour';
import { useWording } from '../../shared/useWording';
import { useVisitStore } from '../../stores/visitStore';

const YEAR_LABEL_PX = 30;
const MONTH_LABEL_PX = 21;
const share = (fraction: number): DimensionValue => `${fraction * 100}%`;

function AxisRow({
  stretches,
  name,
}: {
  stretches: AxisStretch[];
  name: (stretch: AxisStretch) => string;
}): ReactNode {
  return (
    <View className="h-4">
      {stretches.map(stretch => (
        <View
          key={stretch.from}
          className="absolute border-l border-edge pl-0.5"
          style={{ left: share(stretch.from) }}
        >
          <Text
            allowFontScaling={false}
            className="font-strong text-[10px] leading-[16px] text-ash"
          >
            {name(stretch)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** All subjects at a glance. Its labels keep their size; the list beneath it is the readable form. */
export function TimelineFigure({ current }: { current: Subject }): ReactNode {
  const { t, local, language } = useWording();
  const { timeline, stopById } = useTour();
  const visits = useVisitStore(state => state.value);
  const [width, setWidth] = useState(280);
  const visited = new Set(visits.map(visit => stopById.get(visit.windowId)?.subject));
  const { entries, years, months } = timeline;

  const look = (subject: Subject): string => {
    if (subject === current)
      return `border-2 border-candle ${visited.has(subject) ? 'bg-candle' : 'bg-candleWash'}`;
    return `border border-ash ${visited.has(subject) ? 'bg-chalk' : 'bg-card'}`;
  };
  const markId = (subject: Subject): string =>
    `mark-${subject.id}${visited.has(subject) ? '-visited' : ''}`;
  const number = entries.findIndex(entry => entry.subject === current) + 1;

  return (
    <View
      accessible
      role="img"
      aria-label={t('place.timeline.summary', { number, total: entries.length })}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      <AxisRow stretches={labelled(years, YEAR_LABEL_PX / width)} name={({ year }) => `${year}`} />
      <View className="h-7 justify-center">
        <View className="h-px bg-edge" />
        {entries
          .filter(({ subject }) => subject.kind === 'event')
          .map(({ subject, from }) => (
            <View
              key={subject.id}
              testID={markId(subject)}
              className={`absolute rounded-full ${look(subject)} ${subject === current ? 'z-10 -ml-[5px] h-6 w-2.5' : '-ml-1 h-2 w-2'}`}
              style={{ left: share(from) }}
            />
          ))}
      </View>
      <AxisRow
        stretches={labelled(months, MONTH_LABEL_PX / width)}
        name={({ month = 1 }) => dateWords[language].months[month - 1]?.slice(0, 3) ?? ''}
      />
      {entries
        .filter(({ subject }) => subject.kind === 'aspect')
        .map(({ subject, from, to }) => (
          <View key={subject.id} className="mt-1.5">
            <Text
              allowFontScaling={false}
              className={`font-body text-[12px] leading-[18px] ${subject === current ? 'text-candle' : 'text-ash'} ${from > 0.5 ? 'text-right' : ''}`}
              style={from > 0.5 ? { marginRight: share(1 - to) } : { marginLeft: share(from) }}
            >
              {local(subject.title)}
            </Text>
            <View
              testID={markId(subject)}
              className={`h-2 rounded-[2px] ${look(subject)}`}
              style={{ marginLeft: share(from), width: share(to - from) }}
            />
          </View>
        ))}
    </View>
  );
}

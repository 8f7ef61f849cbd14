import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Subject } from '../../core/model/content';
import { palette } from '../../core/tokens';
import { useWording } from '../../shared/useWording';
import { kindIcons } from '../kindIcons';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function SubjectHeading({ subject }: { subject: Subject }): ReactNode {
  const { t, local, date } = useWording();
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon icon={kindIcons[subject.kind]} size={16} colour={palette.candle} />
        <Text variant="label" tone="candle" className="grow">
          {t(`common.kind.${subject.kind}`)}
        </Text>
        <Text variant="caption" className="shrink">
          {date(subject.date)}
        </Text>
      </View>
      <Text variant="heading">{local(subject.title)}</Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Bilingual } from '../../core/language';
import { useWording } from '../../shared/useWording';
import { Text } from '../ui/Text';

/** A pack's text, in paragraphs, under a small heading. */
export function Passage({ heading, text }: { heading: string; text: Bilingual }): ReactNode {
  const { local } = useWording();
  return (
    <View className="gap-2">
      <Text variant="label" tone="candle" role="heading" aria-level={2}>
        {heading}
      </Text>
      {local(text)
        .split(/\n\s*\n/)
        .map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
    </View>
  );
}

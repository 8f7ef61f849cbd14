import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '../../core/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-candleWash">
        <Icon icon={icon} size={26} colour={palette.candle} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text variant="small" tone="ash" className="max-w-full text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '../../core/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

export function Banner({ icon, message, action, isError }: Props): ReactNode {
  const border = isError ? 'border-alarm' : 'border-candleLine';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`flex-row gap-3 rounded-control border bg-raised p-3 ${border}`}
    >
      <Icon icon={icon} colour={isError ? palette.alarm : palette.candle} />
      <View className="flex-1 items-start">
        <Text variant="small">{message}</Text>
        {action && <Button kind="quiet" className="-mb-2.5 -mt-1" {...action} />}
      </View>
    </View>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '../../core/tokens';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Omit<TappableProps, 'children'> {
  title: string;
  /** Lines under the title; empty ones are left out. */
  details?: (string | false | undefined)[];
  leading?: ReactNode;
  /** In place of the chevron. It must not be a control itself. */
  trailing?: ReactNode;
}

export function Row({
  title,
  details = [],
  leading,
  trailing,
  className = '',
  ...props
}: RowProps): ReactNode {
  const lines = details.filter(Boolean);
  return (
    <Tappable
      aria-label={[title, ...lines].join(', ')}
      className={`min-h-14 flex-row items-center gap-3 py-2 ${className}`}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="small" tone="ash">
            {line}
          </Text>
        ))}
      </View>
      {trailing ?? <Icon icon={ChevronRight} size={18} colour={palette.ash} />}
    </Tappable>
  );
}

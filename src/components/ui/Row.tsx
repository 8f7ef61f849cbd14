import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '../../core/tokens';
import { useViewport } from '../../shared/useViewport';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

/** Large text in less room than this, at its usual size, takes the row's whole width. */
const STACK_BELOW_PX = 250;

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
  const { width, height, textScale } = useViewport();
  const lines = details.filter(Boolean);
  const sign = trailing ?? <Icon icon={ChevronRight} size={18} colour={palette.ash} />;
  // The shorter side, since a phone on its side shows rows in a panel.
  const stacked = leading !== undefined && Math.min(width, height) / textScale < STACK_BELOW_PX;

  return (
    <Tappable
      aria-label={[title, ...lines].join(', ')}
      className={`min-h-14 flex-row items-center justify-between gap-x-3 py-2 ${stacked ? 'flex-wrap' : ''} ${className}`}
      {...props}
    >
      {leading}
      {stacked && sign}
      <View className={stacked ? 'w-full' : 'flex-1'}>
        <Text variant="strong">{title}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="small" tone="ash">
            {line}
          </Text>
        ))}
      </View>
      {!stacked && sign}
    </Tappable>
  );
}

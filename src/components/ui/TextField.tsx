import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { palette } from '../../core/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** With an icon, the label stands inside the field, as in a search bar. */
  icon?: LucideIcon;
  error?: string;
}

export function TextField({ label, icon, error, ...props }: Props): ReactNode {
  const border = error ? 'border-alarm' : 'border-edge';
  return (
    <View className="gap-1.5">
      {!icon && (
        <Text variant="label" tone="ash">
          {label}
        </Text>
      )}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={icon && label}
          placeholderTextColor={palette.ash}
          selectionColor={palette.candle}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          className={`min-h-12 rounded-control border bg-card py-2 pr-4 font-body text-[1rem] text-chalk ${border} ${icon ? 'pl-11' : 'pl-4'}`}
          {...props}
        />
        {icon && (
          <View className="pointer-events-none absolute left-3.5">
            <Icon icon={icon} size={18} colour={palette.ash} />
          </View>
        )}
      </View>
      {error && (
        <Text role="alert" variant="small" tone="alarm">
          {error}
        </Text>
      )}
    </View>
  );
}

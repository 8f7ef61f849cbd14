import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../shared/useWording';
import { hideToast, useToastStore } from '../stores/toastStore';
import { Text } from './ui/Text';

const SHOWN_MS = 5000;

export function ToastHost(): ReactNode {
  const toast = useToastStore(state => state.toast);
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const message = toast && t(toast.text, toast.values);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, message]);

  if (!message) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-gutter"
      style={{ top: top + 68 }}
    >
      <View role="alert" className="max-w-[480px] rounded-control bg-chalk px-4 py-3">
        <Text variant="smallStrong" tone="night">
          {message}
        </Text>
      </View>
    </View>
  );
}

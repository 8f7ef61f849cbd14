import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Overlay } from '../../core/model/content';
import { palette } from '../../core/tokens';
import { useWording } from '../../shared/useWording';
import { PackImage } from '../PackImage';
import { Text } from '../ui/Text';

export interface HeroProps {
  overlay: Overlay;
  eyebrow: string;
  title: string;
  /** A line under the title. */
  subtitle: ReactNode;
  /** Without it, the picture takes the room that the title leaves. */
  pictureHeight?: number;
}

export function Hero({ overlay, eyebrow, title, subtitle, pictureHeight }: HeroProps): ReactNode {
  const { local } = useWording();
  const fill = pictureHeight === undefined ? 'flex-1' : '';
  return (
    <View className={fill}>
      <View className={fill} style={{ height: pictureHeight }}>
        <PackImage path={overlay.imageUrl} label={local(overlay.caption)} className="flex-1" />
        <LinearGradient colors={[palette.clear, palette.night]} style={styles.fade} />
      </View>
      <View className="-mt-3 w-full max-w-measure gap-1 self-center px-gutter">
        <Text variant="label" tone="candle">
          {eyebrow}
        </Text>
        <Text variant="title">{title}</Text>
        {subtitle}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '34%' },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useWording } from '../../../shared/useWording';

interface Props {
  /** Undefined until the manifest has arrived. */
  download?: { percent: number; sizeBytes: number };
}

export function InstallProgress({ download }: Props): ReactNode {
  const { t, fileSize } = useWording();
  const percent = download?.percent ?? 0;
  const step = !download ? 'connecting' : percent < 100 ? 'downloading' : 'checking';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text variant="strong" aria-live="polite" className="flex-1">
          {t(`install.${step}`)}
        </Text>
        {download && (
          <Text variant="strong" tone="candle">
            {t('install.percent', { percent })}
          </Text>
        )}
      </View>
      <ProgressBar fraction={percent / 100} label={t('install.downloading')} />
      <Text variant="small" tone="ash">
        {download
          ? t('install.onceWithSize', { size: fileSize(download.sizeBytes) })
          : t('install.once')}
      </Text>
    </Card>
  );
}

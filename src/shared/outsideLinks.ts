import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { ask } from '../stores/dialogStore';
import { showToast } from '../stores/toastStore';
import { currentWording } from './useWording';

const reportFailure = (): void => showToast('common.linkFailed');

/** A page cannot open the browser's settings, so there it says where they are. */
export function openDeviceSettings(): void {
  if (Platform.OS !== 'web') return void Linking.openSettings().catch(reportFailure);
  const { t } = currentWording();
  void ask({
    title: t('common.openSettings'),
    message: t('common.browserSettings'),
    confirmLabel: t('common.ok'),
  });
}

export function openWebLink(url: string): void {
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else Linking.openURL(url).catch(reportFailure);
}

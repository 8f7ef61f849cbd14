import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Screen } from '../../components/Screen';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { useWording } from '../../shared/useWording';
import { Credits } from './components/Credits';
import { FilmDownloads } from './components/FilmDownloads';

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('settings.title')}>
      <Card heading={t('common.language')}>
        <LanguageSwitch />
      </Card>
      <FilmDownloads />
      <Banner icon={ShieldCheck} message={t('settings.privacy')} />
      <Credits />
    </Screen>
  );
}

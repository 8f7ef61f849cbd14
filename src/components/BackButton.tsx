import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useWording } from '../shared/useWording';
import { RoundButton } from './ui/RoundButton';

export function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useWording();
  return (
    <RoundButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

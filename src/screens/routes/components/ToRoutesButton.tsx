import type { ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useWording } from '../../../shared/useWording';

export function ToRoutesButton(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useWording();
  return (
    <Button
      kind="main"
      label={t('routes.toRoutes')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
    />
  );
}

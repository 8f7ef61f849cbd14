import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useTour } from '../../shared/useTour';
import { useWording } from '../../shared/useWording';
import { useRouteStore } from '../../stores/routeStore';
import { OpenRunCard } from './components/OpenRunCard';
import { ThemeRouteCard } from './components/ThemeRouteCard';
import { UserRouteCard } from './components/UserRouteCard';

export function RoutesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useWording();
  const themes = useTour().pack.themes.filter(theme => theme.routeWindowIds.length > 0);
  const routes = useRouteStore(state => state.value);

  return (
    <Screen title={t('common.tabs.Routes')}>
      <OpenRunCard />
      <Text role="heading" aria-level={2} variant="label" tone="candle">
        {t('routes.mine')}
      </Text>
      {routes.length === 0 && (
        <Text variant="small" tone="ash">
          {t('routes.noRoutes')}
        </Text>
      )}
      <Button
        icon={Plus}
        label={t('routes.new')}
        onPress={() => navigation.navigate('RouteEditor')}
      />
      {routes.map(route => <UserRouteCard key={route.id} route={route} />).reverse()}
      {themes.length > 0 && (
        <Text role="heading" aria-level={2} variant="label" tone="candle" className="mt-3">
          {t('routes.themes')}
        </Text>
      )}
      {themes.map(theme => (
        <ThemeRouteCard key={theme.id} theme={theme} />
      ))}
    </Screen>
  );
}

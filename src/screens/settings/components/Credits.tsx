import type { ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useTour } from '../../../shared/useTour';
import { useWording } from '../../../shared/useWording';

export function Credits(): ReactNode {
  const { t, local, date } = useWording();
  const { city, credits, streetPlan, publishedAt } = useTour().pack;
  const lines = [
    local(credits),
    ...(streetPlan ? [t('settings.credits.plan', { credit: streetPlan.credit })] : []),
    t('settings.credits.fonts'),
    t('settings.credits.icons'),
  ];

  return (
    <Card heading={t('settings.credits.title')}>
      <Text variant="smallStrong">
        {t('settings.credits.tour', { city: local(city), date: date(publishedAt.slice(0, 10)) })}
      </Text>
      {lines.map(line => (
        <Text key={line} selectable variant="small" tone="ash">
          {line}
        </Text>
      ))}
    </Card>
  );
}

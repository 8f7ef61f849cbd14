import type { ReactNode } from 'react';
import { View } from 'react-native';
import { kindIcons } from '../../../components/kindIcons';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import type { Subject } from '../../../core/model/content';
import { relatedSubjects } from '../../../core/subjects';
import { palette } from '../../../core/tokens';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useTour } from '../../../shared/useTour';
import { useWording } from '../../../shared/useWording';

export function RelatedCard({ subject }: { subject: Subject }): ReactNode {
  const navigation = useAppNavigation();
  const { t, local, kindAndDate } = useWording();
  const related = relatedSubjects(useTour(), subject);
  if (related.length === 0) return null;

  return (
    <Card heading={t(`place.related.${subject.kind}`)}>
      <View>
        {related.map(other => (
          <Row
            key={other.id}
            title={local(other.title)}
            details={[kindAndDate(other)]}
            leading={<Icon icon={kindIcons[other.kind]} colour={palette.candle} />}
            onPress={() => navigation.push('Subject', { subjectId: other.id })}
          />
        ))}
      </View>
    </Card>
  );
}

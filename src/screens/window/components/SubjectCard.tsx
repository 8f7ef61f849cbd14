import type { ReactNode } from 'react';
import { SubjectHeading } from '../../../components/subject/SubjectHeading';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Stop } from '../../../core/tour';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useWording } from '../../../shared/useWording';

export function SubjectCard({ stop: { window, subject } }: { stop: Stop }): ReactNode {
  const navigation = useAppNavigation();
  const { t, local } = useWording();
  return (
    <Card highlighted>
      <SubjectHeading subject={subject} />
      <Text selectable>{local(window.summary)}</Text>
      <Button
        kind="quiet"
        label={t('place.readStory')}
        className="-my-2 self-start"
        onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}
      />
    </Card>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Subject } from '../core/model/content';

export const kindIcons: Record<Subject['kind'], LucideIcon> = {
  event: CalendarDays,
  aspect: BookOpen,
};

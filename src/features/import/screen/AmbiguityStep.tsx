import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { createObservedAt } from '@/core/datetime/observedAt';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { StepIntroduction } from './StepIntroduction';
import type { DateOrder, Notation } from '../table/fields';
import type { Ambiguity } from '../table/scanRows';
import { parseDateText } from '../values/dateText';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const HEMISPHERES = [
  { hemisphere: 'west', icon: ArrowLeft },
  { hemisphere: 'east', icon: ArrowRight },
] as const;

interface AmbiguityStepProps {
  ambiguity: Ambiguity;
  onAnswer: (notation: Partial<Notation>) => void;
}

export function AmbiguityStep({
  ambiguity: { code, line, value },
  onAnswer,
}: AmbiguityStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const subject = code === 'ambiguousDateOrder' ? 'dateOrder' : 'hemisphere';

  function formatExample(dateOrder: DateOrder): string {
    const date = parseDateText(value, dateOrder);
    return date
      ? formatDate(createObservedAt({ ...date, time: null }))
      : t('importRecords.skipReasons.invalidDate');
  }

  const answers =
    subject === 'dateOrder'
      ? DATE_ORDERS.map((dateOrder) => ({
          icon: Calendar,
          title: formatExample(dateOrder),
          subtitle: t(`importRecords.dateOrder.${dateOrder}`),
          onPress: () => onAnswer({ dateOrder }),
        }))
      : HEMISPHERES.map(({ hemisphere, icon }) => ({
          icon,
          title: t(`importRecords.hemisphere.${hemisphere}.title`),
          subtitle: t(`importRecords.hemisphere.${hemisphere}.example`),
          onPress: () => onAnswer({ letterOHemisphere: hemisphere }),
        }));

  return (
    <ScrollBody>
      <StepIntroduction
        title={t(`importRecords.${subject}.title`)}
        message={t(`importRecords.${subject}.message`, { line, value })}
      />
      <ListGroup>
        {answers.map((answer) => (
          <ListRow key={answer.subtitle} {...answer} showChevron />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}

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

interface DateOrderStepProps {
  ambiguity: Ambiguity;
  onAnswer: (notation: Partial<Notation>) => void;
}

export function DateOrderStep({
  ambiguity: { line, value },
  onAnswer,
}: DateOrderStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();

  function formatExample(dateOrder: DateOrder): string {
    const date = parseDateText(value, dateOrder);
    return date
      ? formatDate(createObservedAt({ ...date, time: null }))
      : t('importRecords.skipReasons.invalidDate');
  }

  return (
    <ScrollBody>
      <StepIntroduction
        title={t('importRecords.dateOrder.title')}
        message={t('importRecords.dateOrder.message', { line, value })}
      />
      <ListGroup>
        {DATE_ORDERS.map((dateOrder) => (
          <ListRow
            key={dateOrder}
            icon={Calendar}
            title={formatExample(dateOrder)}
            subtitle={t(`importRecords.dateOrder.${dateOrder}`)}
            showChevron
            onPress={() => onAnswer({ dateOrder })}
          />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { StepIntroduction } from './StepIntroduction';
import type { Notation } from '../table/fields';
import type { Ambiguity } from '../table/scanRows';

const HEMISPHERES = [
  { hemisphere: 'west', icon: ArrowLeft },
  { hemisphere: 'east', icon: ArrowRight },
] as const;

interface HemisphereStepProps {
  ambiguity: Ambiguity;
  onAnswer: (notation: Partial<Notation>) => void;
}

export function HemisphereStep({
  ambiguity: { line, value },
  onAnswer,
}: HemisphereStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollBody>
      <StepIntroduction
        title={t('importRecords.hemisphere.title')}
        message={t('importRecords.hemisphere.message', { line, value })}
      />
      <ListGroup>
        {HEMISPHERES.map(({ hemisphere, icon }) => (
          <ListRow
            key={hemisphere}
            icon={icon}
            title={t(`importRecords.hemisphere.${hemisphere}.title`)}
            subtitle={t(`importRecords.hemisphere.${hemisphere}.example`)}
            showChevron
            onPress={() => onAnswer({ letterOHemisphere: hemisphere })}
          />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}

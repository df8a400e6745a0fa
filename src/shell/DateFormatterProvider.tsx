import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { createDateFormatter } from '@/core/datetime/createDateFormatter';
import { getToday } from '@/core/datetime/sightingTime';
import { DateFormatterContext } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useServices } from '@/services/useServices';

const DATE_CHECK_INTERVAL_MS = 60_000;

/**
 * Shares one formatter, because `Intl` formats are slow to construct on Hermes. It is replaced
 * when the date changes, so that a memoized "Today" becomes "Yesterday".
 */
export function DateFormatterProvider({ children }: PropsWithChildren): ReactNode {
  const translator = useTranslation();
  const { appState } = useServices();
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const interval = setInterval(() => setToday(getToday()), DATE_CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(() => setToday(getToday()));
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appState]);

  const formatter = useMemo(() => createDateFormatter(translator, today), [translator, today]);
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}

import { createContext } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';

import type { DateFormatter } from './createDateFormatter';

export const DateFormatterContext = createContext<DateFormatter | null>(null);

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DateFormatterContext, 'DateFormatterProvider');
}

import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';

import { createTranslator, type Translator } from './createTranslator';
import type { AppLocale } from './resolveLocale';

const I18nContext = createContext<Translator | null>(null);

export function I18nProvider({
  language,
  locale,
  children,
}: PropsWithChildren<AppLocale>): ReactNode {
  const translator = useMemo(() => createTranslator({ language, locale }), [language, locale]);
  return <I18nContext value={translator}>{children}</I18nContext>;
}

export function useTranslation(): Translator {
  return useRequiredContext(I18nContext, 'I18nProvider');
}

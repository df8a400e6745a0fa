import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface SupportingTextProps {
  children?: ReactNode;
}

/** The grey line below a title or a field. Renders nothing if `children` is empty. */
export function SupportingText({ children }: SupportingTextProps): ReactNode {
  if (!children) {
    return null;
  }

  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {children}
    </AppText>
  );
}

import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import type { Database } from '@/db/database';
import { createQueryClient } from '@/db/hooks/createQueryClient';
import { DatabaseContext } from '@/db/hooks/useDatabase';

export function DatabaseProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

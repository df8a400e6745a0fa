import { useState } from 'react';

import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { TreeRuleError, type TreeViolation } from '@/core/taxonomy/treeRules';
import type { Database } from '@/db/database';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import type { EditOptions } from '@/db/taxa/treeEdits';
import type { TreeNode } from '@/db/taxa/treeNodes';
import type { Taxon } from '@/types/taxon';

interface TreeEdit extends EditOptions {
  /** Resolves to the resulting taxon, unless the edit deletes it. */
  applyEdit: (database: Database, options: EditOptions) => Promise<Taxon | void>;
  successMessage: string;
}

export interface TreeEditState {
  runEdit: (edit: TreeEdit) => void;
  isPending: boolean;
  /** Why the last edit was rejected. */
  violation: TreeViolation | null;
  retryWithMerge: () => void;
  dismissViolation: () => void;
}

export interface NodeEditProps {
  node: TreeNode;
  treeEdit: TreeEditState;
  onClose: () => void;
}

export function useTreeEdit(onEdited: (taxonId: string | null) => void): TreeEditState {
  const { showSaved, showSaveError } = useSaveFeedback();
  const [violation, setViolation] = useState<TreeViolation | null>(null);
  const mutation = useDatabaseMutation(
    (database, { applyEdit, shouldMerge }: TreeEdit) => applyEdit(database, { shouldMerge }),
    {
      onSuccess: (taxon, { successMessage }) => {
        showSaved(successMessage);
        onEdited(taxon ? taxon.id : null);
      },
      onError: (error) => {
        if (error instanceof TreeRuleError) setViolation(error.violation);
        else showSaveError(error);
      },
    },
  );
  const submitEdit = useSubmitGuard(mutation);

  function runEdit(edit: TreeEdit): void {
    setViolation(null);
    submitEdit(edit);
  }

  return {
    runEdit,
    isPending: mutation.isPending,
    violation,
    retryWithMerge: () => {
      if (mutation.variables) runEdit({ ...mutation.variables, shouldMerge: true });
    },
    dismissViolation: () => setViolation(null),
  };
}

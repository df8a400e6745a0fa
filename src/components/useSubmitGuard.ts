import { useLayoutEffect, useRef } from 'react';

interface Mutation<Variables> {
  mutate: (variables: Variables) => void;
  isPending: boolean;
}

/**
 * Returns a `mutate` that ignores calls until the previous result has been rendered. A disabled
 * button is not enough: `isPending` is rendered in a later task, which a second tap can precede.
 */
export function useSubmitGuard<Variables>({
  mutate,
  isPending,
}: Mutation<Variables>): (variables: Variables) => void {
  const isPendingRef = useRef(false);

  // No dependencies, because a fast mutation settles without a render in which it is pending.
  useLayoutEffect(() => {
    isPendingRef.current = isPending;
  });

  return (variables) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutate(variables);
  };
}

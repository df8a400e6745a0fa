import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/createThemedStyles';

/** BottomBar, ScrollBody and NavigationBar pad the bottom edge themselves. */
export const DefaultEdgesContext = createContext<readonly Edge[]>(['top', 'left', 'right']);

interface ScreenProps {
  children: ReactNode;
  edges?: readonly Edge[];
}

export function Screen({ children, edges }: ScreenProps): ReactNode {
  const styles = useStyles();
  const defaultEdges = use(DefaultEdgesContext);

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={edges ?? defaultEdges} style={styles.safeArea}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1 },
}));

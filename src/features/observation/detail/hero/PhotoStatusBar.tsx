import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** White status bar content on a gradient, so that it is legible over any photo. */
export function PhotoStatusBar({ height }: { height: number }): ReactNode {
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <Svg width="100%" height={height * 2} style={styles.gradient}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.2} stopColor="black" stopOpacity={0.55} />
            <Stop offset={1} stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, pointerEvents: 'none' },
});

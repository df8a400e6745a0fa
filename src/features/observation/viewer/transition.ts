import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { motion } from '@/core/theme/tokens';

export const TRANSITION: WithTimingConfig = {
  duration: motion.longMs,
  easing: Easing.out(Easing.cubic),
};

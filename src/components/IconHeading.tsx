import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface IconHeadingProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function IconHeading({ icon, title, message }: IconHeadingProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <View style={styles.iconTile}>
        <Icon icon={icon} size={28} color="primary" />
      </View>
      <AppText variant="headline" align="center" accessibilityRole="header">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  iconTile: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));

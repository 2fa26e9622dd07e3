import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, type HueName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { Row } from './layout';
import { Heading } from './text';

const useStyles = themedStyles((theme) => ({
  card: {
    backgroundColor: theme.panel,
    borderRadius: RADIUS.card,
    padding: SPACE.md,
    gap: SPACE.sm,
    boxShadow: theme.depth.resting,
  },
  hero: { borderRadius: RADIUS.hero, padding: SPACE.gutter, boxShadow: theme.depth.raised },
  corners: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', borderRadius: RADIUS.round, opacity: 0.08 },
  upper: { width: 170, height: 170, top: -70, right: -50 },
  lower: {
    width: 130,
    height: 130,
    bottom: -70,
    left: -50,
    backgroundColor: theme.hues.water.base,
  },
  inset: {
    backgroundColor: theme.inset,
    borderRadius: RADIUS.inset,
    padding: SPACE.md,
    gap: SPACE.xs,
  },
}));

interface CardProps extends ViewProps {
  title?: string;
  /** A control beside the title. */
  action?: ReactNode;
}

export function Card({ title, action, children, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Row spread>
          <Heading>{title}</Heading>
          {action}
        </Row>
      )}
      {children}
    </View>
  );
}

export function HeroCard({
  hue = 'done',
  children,
  style,
  ...props
}: ViewProps & { hue?: HueName }) {
  const styles = useStyles();
  const { base } = useTheme().hues[hue];
  return (
    <View {...props} style={[styles.card, styles.hero, style]}>
      <View style={styles.corners}>
        <View style={[styles.circle, styles.upper, { backgroundColor: base }]} />
        <View style={[styles.circle, styles.lower]} />
      </View>
      {children}
    </View>
  );
}

export function Inset({ hue, style, ...props }: ViewProps & { hue?: HueName }) {
  const styles = useStyles();
  const { hues } = useTheme();
  return (
    <View {...props} style={[styles.inset, hue && { backgroundColor: hues[hue].wash }, style]} />
  );
}

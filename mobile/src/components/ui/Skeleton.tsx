import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Card } from './Card';
import { Row } from './Layout';

const PULSE_DURATION_MS = 700;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const steps = [0.4, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <View style={[styles.line, styles.shortLine]} />
          </Row>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.field, backgroundColor: colors.border },
  line: { height: 16, borderRadius: RADIUS.small, backgroundColor: colors.border },
  shortLine: { width: '55%' },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY, type ForegroundColor } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

export function IconLine({ icon, text, color = 'secondary' }: IconLineProps): ReactNode {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text color={color}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { height: TYPOGRAPHY.body.lineHeight, justifyContent: 'center' },
});

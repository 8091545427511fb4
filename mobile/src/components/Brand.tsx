import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import logo from '@assets/logo.png';

import { Row } from './ui/Layout';
import { Text } from './ui/Text';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Image source={logo} style={styles.logo} />
      <Text variant="pageTitle" color="blue">
        {t('common.appName')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ logo: { width: 34, height: 34 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Category } from '@/api/schema';
import { CATEGORY_ICONS } from '@/components/category-icons';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/lib/categories';

export function CategoryGrid({ onSelect }: { onSelect: (category: Category) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row canWrap align="stretch">
      {CATEGORIES.map((category) => (
        <Card key={category} onPress={() => onSelect(category)} style={styles.tile}>
          <Row canWrap>
            <IconTile icon={CATEGORY_ICONS[category]} />
            <Text variant="label">{t(`categories.${category}`)}</Text>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { width: '48%', flexGrow: 1 } });

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/schema';
import { getCategoryOptions } from '@/components/category-icons';
import { Button } from '@/components/ui/Button';
import type { ChipOption } from '@/components/ui/Chip';
import { FilterChips } from '@/components/ui/FilterChips';
import { Row } from '@/components/ui/Layout';
import type { FeedFilters } from '@/hooks/use-jobs';
import { useOwnProfile } from '@/hooks/use-professionals';
import { LIMITS } from '@/lib/limits';

import { FeedFilterSheet } from './FeedFilterSheet';

interface FeedFilterBarProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
  isMapVisible: boolean;
  onToggleMap: () => void;
}

export function FeedFilterBar({
  filters,
  onChange,
  isMapVisible,
  onToggleMap,
}: FeedFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: profile } = useOwnProfile();
  const isOwnCategory = ({ value }: ChipOption<Category>): boolean =>
    profile?.categories.includes(value) ?? false;
  const categoryOptions = getCategoryOptions().sort(
    (a, b) => Number(isOwnCategory(b)) - Number(isOwnCategory(a)),
  );
  const activeCount = [filters.minPay, filters.maxDistanceKm, filters.fitsMyWeek].filter(
    Boolean,
  ).length;

  function applyFilters(sheetFilters: FeedFilters): void {
    setIsSheetVisible(false);
    onChange({ category: filters.category, ...sheetFilters });
  }

  return (
    <>
      <FilterChips
        options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <Row canWrap align="stretch">
        <Button
          isCompact
          variant={activeCount > 0 ? 'primary' : 'outline'}
          icon="sliders"
          label={
            activeCount > 0 ? t('feed.activeFilters', { number: activeCount }) : t('feed.filters')
          }
          onPress={() => setIsSheetVisible(true)}
        />
        <Button
          isCompact
          variant="outline"
          icon={isMapVisible ? 'list' : 'map'}
          label={isMapVisible ? t('map.feed.showList') : t('map.feed.showMap')}
          onPress={onToggleMap}
        />
      </Row>
      {isSheetVisible && (
        <FeedFilterSheet
          filters={filters}
          radiusKm={profile?.radiusKm ?? LIMITS.radiusKm.max}
          onApply={applyFilters}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

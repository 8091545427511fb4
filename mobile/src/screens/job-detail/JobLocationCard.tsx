import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { JobResponse } from '@/api/schema';
import { LocationMap } from '@/components/map/LocationMap';
import { LocationMapModal } from '@/components/map/LocationMapModal';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconLine } from '@/components/ui/IconLine';
import { createThemedStyles, RADIUS } from '@/theme';

export function JobLocationCard({ job }: { job: JobResponse }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const openMap = (): void => setIsMapVisible(true);
  // The server sends `location` only to the owner and the hired professional.
  const mapProps = {
    location: job.location ?? job.approximateLocation,
    isApproximate: job.location === null,
  };
  return (
    <Card>
      <FactRow icon="map-pin" label={t('area.label')} text={job.areaLabel} />
      {job.distanceKm !== null && (
        <FactRow
          icon="navigation"
          label={t('job.distance')}
          text={t('common.distanceAway', { distance: job.distanceKm })}
        />
      )}
      {job.addressLine === null ? (
        <IconLine icon="lock" color="muted" text={t('job.addressHidden')} />
      ) : (
        <FactRow icon="home" tone="green" label={t('job.address')} text={job.addressLine} />
      )}
      <Pressable accessible={false} onPress={openMap} style={styles.preview}>
        <LocationMap {...mapProps} isPreview />
      </Pressable>
      <Button isCompact variant="outline" icon="map" label={t('map.open')} onPress={openMap} />
      {isMapVisible && (
        <LocationMapModal
          {...mapProps}
          title={job.areaLabel}
          onClose={() => setIsMapVisible(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    minHeight: 180,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
}));

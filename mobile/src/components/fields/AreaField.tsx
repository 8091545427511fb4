import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { InputProps } from '@/components/ui/FormField';
import { IconLine } from '@/components/ui/IconLine';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useCurrentLocation } from '@/hooks/use-current-location';
import type { AreaValue } from '@/lib/field-schemas';
import { findNearestPlace, searchPlaces, type Place } from '@/lib/places';

/** Sets a location and its label, from GPS or from a typed area. */
export function AreaField({ value, onChange, error, inputRef }: InputProps<AreaValue>): ReactNode {
  const { t } = useTranslation();
  const currentLocation = useCurrentLocation();
  const [isFromGps, setIsFromGps] = useState(false);
  const [suggestions, setSuggestions] = useState<Place[]>([]);
  const failure = currentLocation.data?.failure;

  function selectPlace(place: Place, options = { isFromGps: false }): void {
    setIsFromGps(options.isFromGps);
    setSuggestions([]);
    onChange({ areaLabel: place.label, location: place.location });
  }

  async function selectCurrentLocation(): Promise<void> {
    const { location } = await currentLocation.mutateAsync();
    if (location) selectPlace({ ...findNearestPlace(location), location }, { isFromGps: true });
  }

  function changeLabel(areaLabel: string): void {
    // A GPS position can take any label. Any other location is dropped when its name is edited,
    // so that typing another town cannot leave the pin in the old one.
    const [placeName = ''] = value.areaLabel.split(',');
    const location = isFromGps || areaLabel.includes(placeName) ? value.location : null;
    setSuggestions(searchPlaces(areaLabel));
    onChange({ areaLabel, location });
  }

  return (
    <Stack gap="md">
      <Button
        variant="outline"
        icon="crosshair"
        label={t('area.useGps')}
        isPending={currentLocation.isPending}
        onPress={selectCurrentLocation}
      />
      {failure && <Notice tone="amber" message={t(`area.failures.${failure}`)} />}
      <TextField
        label={t('area.label')}
        placeholder={t('area.placeholder')}
        autoCorrect={false}
        value={value.areaLabel}
        onChange={changeLabel}
        error={error}
        inputRef={inputRef}
      />
      {suggestions.length > 0 && (
        <Card>
          {suggestions.map((place, index) => (
            <ListRow
              key={index}
              icon="map-pin"
              title={place.label}
              onPress={() => selectPlace(place)}
            />
          ))}
        </Card>
      )}
      {value.location && (
        <IconLine
          icon="check-circle"
          color="green"
          text={isFromGps ? t('area.setByGps') : t('area.set')}
        />
      )}
    </Stack>
  );
}

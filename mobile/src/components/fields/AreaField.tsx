import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Location } from '@/api/schema';
import { PinPickerModal } from '@/components/map/PinPickerModal';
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
import { choosePinLabel } from '@/lib/pin';
import { findNearestPlace, searchPlaces, type Place } from '@/lib/places';

const STATUS_KEYS = { list: 'area.set', gps: 'area.setByGps', pin: 'map.picker.set' } as const;

type LocationSource = keyof typeof STATUS_KEYS;

/** Sets a location and its label, from GPS, a typed area or a pin on the map. */
export function AreaField({ value, onChange, error, inputRef }: InputProps<AreaValue>): ReactNode {
  const { t } = useTranslation();
  const currentLocation = useCurrentLocation();
  const [source, setSource] = useState<LocationSource>('list');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [suggestions, setSuggestions] = useState<Place[]>([]);
  const failure = currentLocation.data?.failure;

  function selectPlace(place: Place, placeSource: LocationSource): void {
    setSource(placeSource);
    setSuggestions([]);
    onChange({ areaLabel: place.label, location: place.location });
  }

  async function selectCurrentLocation(): Promise<void> {
    const { location } = await currentLocation.mutateAsync();
    if (location) selectPlace({ ...findNearestPlace(location), location }, 'gps');
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function selectPin(location: Location): void {
    setIsPickerVisible(false);
    selectPlace({ label: choosePinLabel(location, value), location }, 'pin');
  }

  function changeLabel(areaLabel: string): void {
    // A GPS position or a pin can take any label. Any other location is dropped when its name is
    // edited, so that typing another town cannot leave the pin in the old one.
    const [placeName = ''] = value.areaLabel.split(',');
    const location = source !== 'list' || areaLabel.includes(placeName) ? value.location : null;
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
              onPress={() => selectPlace(place, 'list')}
            />
          ))}
        </Card>
      )}
      <Button variant="outline" icon="map" label={t('map.picker.title')} onPress={openPicker} />
      {value.location && (
        <IconLine icon="check-circle" color="green" text={t(STATUS_KEYS[source])} />
      )}
      {isPickerVisible && (
        <PinPickerModal
          initialLocation={value.location ?? suggestions[0]?.location}
          onConfirm={selectPin}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Stack>
  );
}

import type { ReactNode } from 'react';

import { LocationMap, type LocationMapProps } from './LocationMap';
import { MapModal } from './MapModal';

interface LocationMapModalProps extends LocationMapProps {
  title: string;
  onClose: () => void;
}

export function LocationMapModal({
  title,
  onClose,
  ...mapProps
}: LocationMapModalProps): ReactNode {
  return (
    <MapModal title={title} onClose={onClose}>
      <LocationMap {...mapProps} />
    </MapModal>
  );
}

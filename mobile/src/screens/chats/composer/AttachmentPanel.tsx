import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, RADIUS, SPACING, type Tone } from '@/theme';

import type { AttachmentSource } from './use-attachment-actions';

interface AttachmentOption {
  source: AttachmentSource;
  icon: IconName;
  tone: Tone;
  label: string;
}

/** Not a `BottomSheet`: iOS cannot present a picker while a modal is closing. */
export function AttachmentPanel({
  onSelect,
}: {
  onSelect: (source: AttachmentSource) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const options: AttachmentOption[] = [
    { source: 'photoCamera', icon: 'camera', tone: 'red', label: t('media.camera') },
    { source: 'gallery', icon: 'image', tone: 'blue', label: t('media.gallery') },
    { source: 'videoCamera', icon: 'video', tone: 'amber', label: t('messageTypes.video') },
    { source: 'document', icon: 'file-text', tone: 'purple', label: t('messageTypes.document') },
    { source: 'location', icon: 'map-pin', tone: 'green', label: t('messageTypes.location') },
    { source: 'map', icon: 'map', tone: 'green', label: t('map.feed.showMap') },
  ];
  return (
    <View style={styles.panel}>
      {options.map(({ source, label, ...tile }) => (
        <Pressable
          key={source}
          role="button"
          aria-label={label}
          onPress={() => onSelect(source)}
          style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
          <IconTile {...tile} size={52} isRound />
          <Text variant="label" isCentered>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  option: {
    width: '33%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  pressed: { backgroundColor: colors.pressed },
}));

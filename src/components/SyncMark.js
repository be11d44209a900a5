import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';

const ICONS = {
  pending: { name: 'cloud-upload-outline', color: 'textTertiary' },
  conflict: { name: 'git-compare-outline', color: 'error' },
};

/** Marks a song or setlist whose last edit is not on the server. */
export function SyncMark({ syncState }) {
  const { t } = useTranslation();
  if (!ICONS[syncState]) return null;
  return (
    <View accessible role="img" aria-label={t(`common.syncState.${syncState}`)}>
      <Icon size={20} {...ICONS[syncState]} />
    </View>
  );
}

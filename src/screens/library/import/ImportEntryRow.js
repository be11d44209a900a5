import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { useErrorFormatter } from '../../../hooks/useErrorFormatter';
import { joinDetails } from '../../../lib/formatting';

export function ImportEntryRow({ entry, isReplacing, onToggle }) {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const { status, song, fileName } = entry;

  if (status === 'unreadable') {
    return (
      <ListRow
        leading={<Icon name="close-circle-outline" color="error" />}
        title={fileName}
        subtitle={formatError(entry)}
        subtitleColor="error"
      />
    );
  }
  if (status === 'duplicate') {
    return (
      <ListRow
        leading={<Icon name="copy-outline" color="chordText" />}
        title={song.title}
        subtitle={
          entry.existingSong
            ? t('library.import.inLibrary')
            : t('library.import.inBatch', { fileName })
        }
        subtitleColor="chordText"
        trailing={
          <Chip
            role="switch"
            aria-label={t('library.import.replaceSong', { title: song.title })}
            aria-checked={isReplacing}
            icon="swap-horizontal"
            label={isReplacing ? t('library.import.replace') : t('library.import.skip')}
            isSelected={isReplacing}
            onPress={onToggle}
          />
        }
      />
    );
  }
  const details = [
    song.artist,
    song.capo > 0 &&
      t('library.import.capoShapes', { capo: song.capo, shapesKey: entry.shapesKey }),
  ];
  return (
    <ListRow
      leading={<Icon name="add-circle-outline" color="success" />}
      title={song.title}
      subtitle={joinDetails(details)}
      trailing={<KeyBadge songKey={song.key} bpm={song.bpm} />}
    />
  );
}

import { memo } from 'react';
import { KeyBadge } from '../KeyBadge';
import { ListRow } from '../ListRow';
import { SyncMark } from '../SyncMark';

export const SongRow = memo(function SongRow({ song, onSelect, ...rowProps }) {
  return (
    <ListRow
      title={song.title}
      subtitle={song.artist}
      trailing={
        <>
          <SyncMark syncState={song.syncState} />
          <KeyBadge songKey={song.key} bpm={song.bpm} />
        </>
      }
      onPress={() => onSelect(song.id)}
      {...rowProps}
    />
  );
});

import { AppText } from '../../components/AppText';

/** The title of the song on screen. Screen readers announce it when it changes. */
export function SongTitle({ entry, ...textProps }) {
  return (
    <AppText
      testID="live-song-title"
      role="heading"
      aria-live="polite"
      numberOfLines={2}
      {...textProps}
    >
      {entry.song.title}
    </AppText>
  );
}

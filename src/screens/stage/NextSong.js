import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { FooterText } from './FooterText';

export function NextSongPreview({ nextSong }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible testID="next-song" style={styles.preview}>
      <FooterText color="textTertiary">{t('stage.next')}</FooterText>
      <SongName song={nextSong} variant="captionBold" color="textSecondary" keyColor="chordText" />
    </View>
  );
}

/**
 * Says where one more turn in `direction` leads. Without `canAdvance`, it only names `nextSong`.
 */
export function SongAnnouncement({ direction, nextSong, canAdvance }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompt = direction === -1 || canAdvance ? t('stage.turnAgain') : t('stage.next');
  const song =
    direction === -1
      ? { title: t('stage.previousSong') }
      : (nextSong ?? { title: t('stage.setlistEnd') });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${prompt}: ${song.title}`);
  }, [prompt, song.title]);

  return (
    <View accessible testID="song-announcement" style={styles.announcement}>
      <FooterText color="onPrimary">{prompt}</FooterText>
      <SongName song={song} variant="subheading" color="onPrimary" keyColor="onPrimary" />
    </View>
  );
}

/** A long title is shortened, and the key stays whole. */
function SongName({ song, variant, color, keyColor }) {
  const styles = useStyles();
  return (
    <View style={styles.name}>
      <FooterText variant={variant} color={color} style={styles.title}>
        {song.title}
      </FooterText>
      {Boolean(song.key) && (
        <FooterText variant={variant} color={keyColor} style={styles.key}>
          {`· ${song.key}`}
        </FooterText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { alignItems: 'flex-end', paddingRight: SPACING.xs },
  announcement: {
    flex: 1,
    justifyContent: 'center',
    height: 52,
    maxWidth: 420,
    marginLeft: 'auto',
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primary,
  },
  name: { flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  title: { flexShrink: 1 },
  key: { flexShrink: 0 },
}));

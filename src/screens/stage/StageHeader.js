import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { KeyBadge } from '../../components/KeyBadge';
import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const HEADER_HEIGHT = 52;

/**
 * The exit button, title and key. A `banner` that appears during a song covers the title, so that
 * the page keeps its size, and gets its own space from the next song on.
 */
export function StageHeader({ chart: { id, song, display }, banner, onExit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [bannerSize, handleBannerLayout] = useLayoutSize();
  const [reservedHeight, setReservedHeight] = useState(0);
  const bannerRef = useRef(null);
  const isTitleCovered = bannerSize?.height > 0 && reservedHeight === 0;

  useLayoutEffect(() => {
    bannerRef.current.measure((_x, _y, _width, height) => setReservedHeight(height ?? 0));
  }, [id]);

  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon="close"
        color="textTertiary"
        label={t('stage.exit')}
        style={styles.exitButton}
        onPress={() => onExit()}
      />
      <View style={styles.fill}>
        <View style={[styles.titleRow, { marginTop: reservedHeight }]}>
          <AppText
            role="heading"
            variant="rowTitle"
            color="textSecondary"
            numberOfLines={2}
            style={styles.fill}
          >
            {song.title}
          </AppText>
          {display.capo > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('chart.capo', { capo: display.capo })}
            </AppText>
          )}
          <KeyBadge songKey={display.soundingKey} bpm={song.bpm} />
        </View>
        <View style={[styles.bannerLayer, isTitleCovered && styles.titleCover]}>
          <View ref={bannerRef} collapsable={false} onLayout={handleBannerLayout}>
            {banner}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', paddingRight: SPACING.lg, paddingTop: SPACING.xs, zIndex: 1 },
  exitButton: { height: HEADER_HEIGHT },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: HEADER_HEIGHT },
  bannerLayer: { position: 'absolute', top: 0, left: 0, right: 0 },
  titleCover: {
    minHeight: '100%',
    justifyContent: 'center',
    backgroundColor: colors.stageBackground,
  },
}));

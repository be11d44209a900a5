import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Stepper } from '../../components/Stepper';
import { SPACING } from '../../constants/theme';
import { useDeviceSettingsStore } from '../../contexts/StoresContext';
import { STAGE_SCALE_RANGE } from '../../domain/stage/stageScale';
import { FooterText } from './FooterText';
import { NextSongPreview, SongAnnouncement } from './NextSong';

/** The page buttons, the next song, and the text size and lock buttons. Its height is fixed. */
export function StageFooter({ pageTurns, nextSong, canAdvance }) {
  const { announcedDirection } = pageTurns;
  return (
    <View style={styles.footer}>
      <PageButtons pageTurns={pageTurns} />
      {announcedDirection === null ? (
        <StageControls nextSong={nextSong} />
      ) : (
        <SongAnnouncement
          direction={announcedDirection}
          nextSong={nextSong}
          canAdvance={canAdvance}
        />
      )}
    </View>
  );
}

function PageButtons({ pageTurns: { pageIndex, pageCount, canTurn, turnPage } }) {
  const { t } = useTranslation();
  const getButtonProps = (direction) => ({
    variant: 'plain',
    color: 'textTertiary',
    iconSize: 20,
    disabled: !canTurn(direction),
    onPress: () => turnPage(direction),
  });
  return (
    <>
      <IconButton icon="chevron-back" label={t('stage.previousPage')} {...getButtonProps(-1)} />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('stage.page', { pageNumber: pageIndex + 1, pageCount })}
        style={styles.pageNumber}
      >
        <FooterText isTabular>{`${pageIndex + 1} / ${pageCount}`}</FooterText>
      </View>
      <IconButton icon="chevron-forward" label={t('stage.nextPage')} {...getButtonProps(1)} />
    </>
  );
}

function StageControls({ nextSong }) {
  const { t } = useTranslation();
  const isLocked = useDeviceSettingsStore((state) => state.isStageLocked);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  const [isScaleVisible, setIsScaleVisible] = useState(false);
  return (
    <>
      <View style={styles.center}>
        {isScaleVisible && <ScaleStepper />}
        {!isScaleVisible && nextSong && <NextSongPreview nextSong={nextSong} />}
        {!isScaleVisible && !nextSong && (
          <FooterText color="textTertiary" numberOfLines={2} isCentered>
            {isLocked ? t('stage.lockedHint') : t('stage.exitHint')}
          </FooterText>
        )}
      </View>
      <IconButton
        variant="plain"
        icon="text"
        iconSize={20}
        color={isScaleVisible ? 'accent' : 'textTertiary'}
        label={t('chart.textSize.title')}
        aria-expanded={isScaleVisible}
        onPress={() => setIsScaleVisible(!isScaleVisible)}
      />
      <IconButton
        variant="plain"
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        iconSize={20}
        color={isLocked ? 'accent' : 'textTertiary'}
        label={t('stage.lock')}
        role="switch"
        aria-checked={isLocked}
        onPress={() => updateDeviceSettings({ isStageLocked: !isLocked })}
      />
    </>
  );
}

function ScaleStepper() {
  const { t, i18n } = useTranslation();
  const scale = useDeviceSettingsStore((state) => state.stageScale);
  const updateDeviceSettings = useDeviceSettingsStore((state) => state.updateDeviceSettings);
  return (
    <Stepper
      {...STAGE_SCALE_RANGE}
      label={t('chart.textSize.label')}
      value={scale}
      valueText={`${scale.toLocaleString(i18n.language)}×`}
      decrementLabel={t('chart.textSize.decrease')}
      incrementLabel={t('chart.textSize.increase')}
      style={styles.stepper}
      onChange={(stageScale) => updateDeviceSettings({ stageScale })}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', height: 64, paddingRight: SPACING.xs },
  // The number overlaps the buttons' padding, which leaves a 360 pt screen room for the next song.
  pageNumber: { marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
  center: { flex: 1 },
  stepper: { alignSelf: 'flex-end', width: '100%', maxWidth: 240 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '../../../../functions/shared/limits';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SongPickerSheet } from '../../../components/songs/SongPickerSheet';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/theme';
import { useStores } from '../../../contexts/StoresContext';
import { findOptionError, listFilledOptions, padOptions } from '../../../domain/guests/polls';
import { useOverlays } from '../../../hooks/useOverlays';

/** Edits a poll's `options`, which are typed or picked from the library. */
export function PollOptionFields({ options, areErrorsShown, onChange }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { library } = useStores();
  const filledOptions = listFilledOptions(options);
  const freeCount = MAX_POLL_OPTION_COUNT - filledOptions.length;

  async function pickSongs() {
    const title = t('guests.poll.pickSongs');
    const songIds = await openSheet(SongPickerSheet, { title, maxCount: freeCount });
    if (!songIds) return;
    const { songsById } = library.getState();
    onChange(padOptions([...filledOptions, ...songIds.map((songId) => songsById[songId].title)]));
  }

  return (
    <>
      {options.map((option, index) => (
        <OptionField
          key={index}
          number={index + 1}
          value={option}
          errorReason={areErrorsShown ? findOptionError(options, index) : null}
          isRemovable={options.length > MIN_POLL_OPTION_COUNT}
          onChangeText={(text) => onChange(options.with(index, text))}
          onRemove={() => onChange(options.toSpliced(index, 1))}
        />
      ))}
      <View style={styles.chips}>
        <Chip
          icon="musical-notes-outline"
          label={t('guests.poll.pickSongs')}
          disabled={freeCount === 0}
          onPress={pickSongs}
        />
        <Chip
          icon="add"
          label={t('guests.poll.addOption')}
          disabled={options.length === MAX_POLL_OPTION_COUNT}
          onPress={() => onChange([...options, ''])}
        />
      </View>
    </>
  );
}

function OptionField({ number, errorReason, isRemovable, onRemove, ...fieldProps }) {
  const { t } = useTranslation();
  const maxLength = MAX_POLL_OPTION_LENGTH;
  return (
    <TextField
      label={t('guests.poll.option', { number })}
      error={errorReason && t(`guests.poll.optionErrors.${errorReason}`, { maxLength })}
      trailing={
        isRemovable && (
          <IconButton
            variant="plain"
            icon="remove-circle-outline"
            color="textTertiary"
            label={t('guests.poll.removeOption', { number })}
            onPress={onRemove}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

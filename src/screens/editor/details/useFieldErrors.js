import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  MAX_BPM,
  MAX_DURATION_SEC,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BPM,
} from '../../../../functions/shared/limits';
import { validateDraft } from '../../../domain/editor/songDraft';
import { formatSongDuration } from '../../../domain/transfer/exportFields';
import { useDraft } from '../editorStore';

/** Returns a message for each field that the last save refused and that is still invalid. */
export function useFieldErrors(store) {
  const { t } = useTranslation();
  const fields = useDraft(store, (draft) => draft.fields);
  const refusedFields = useStore(store, (state) => state.invalidFields);
  if (refusedFields.length === 0) return {};

  const lengthMessage = t('common.maxLength', { maxLength: MAX_TITLE_LENGTH });
  const messages = {
    title: fields.title.trim() === '' ? t('editor.invalid.title') : lengthMessage,
    artist: lengthMessage,
    bpm: t('editor.invalid.bpm', { min: MIN_BPM, max: MAX_BPM }),
    durationSec: t('editor.invalid.duration', { max: formatSongDuration(MAX_DURATION_SEC) }),
    notes: t('common.maxLength', { maxLength: MAX_NOTES_LENGTH }),
  };
  const { invalidFields } = validateDraft({ fields, sections: [] });
  return Object.fromEntries(
    invalidFields
      .filter((name) => refusedFields.includes(name))
      .map((name) => [name, messages[name]]),
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createInputFrameStyle } from '../../../components/inputFrame';
import { KeyPickerSheet } from '../../../components/KeyPickerSheet';
import { Label } from '../../../components/Label';
import { OptionGrid } from '../../../components/OptionGrid';
import { Sheet } from '../../../components/overlays/Sheet';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { canTransposeDraft, resolveKey, transposeDraft } from '../../../domain/editor/songDraft';
import { DEFAULT_TIME_SIG } from '../../../domain/song/songSchema';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { useDraft } from '../editorStore';

const TIME_SIGNATURES = '2/4 3/4 4/4 5/4 6/4 7/4 2/2 3/8 5/8 6/8 7/8 8/8 9/8 10/8 12/8'.split(' ');

export function KeyField({ store, style }) {
  const { t } = useTranslation();
  const { openSheet, requestConfirmation } = useOverlays();
  const chosenKey = useDraft(store, (draft) => draft.fields.key);
  const songKey = useDraft(store, resolveKey);
  const label = t('editor.key.label');

  const [chooseKey] = useAsyncAction(async () => {
    const { getDraft, editDraft, editField } = store.getState();
    const key = await openSheet(KeyPickerSheet, { title: label, selectedKey: chosenKey });
    if (!key) return;
    const movesChords =
      canTransposeDraft(getDraft(), key) &&
      (await requestConfirmation({
        title: t('editor.key.moveTitle'),
        message: t('editor.key.moveMessage', { fromKey: songKey, toKey: key }),
        confirmLabel: t('editor.key.move'),
        cancelLabel: t('editor.key.keep'),
      }));
    // A dismissed question resolves to undefined and changes nothing.
    if (movesChords) editDraft((draft) => transposeDraft(draft, key));
    else if (movesChords === false) editField('key', key);
  });

  return (
    <PickerField
      label={label}
      value={songKey}
      color="chordText"
      remark={chosenKey ? null : t('editor.key.inferred')}
      style={style}
      onPress={chooseKey}
    />
  );
}

export function TimeSignatureField({ store, style }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const timeSig = useDraft(store, (draft) => draft.fields.timeSig ?? DEFAULT_TIME_SIG);
  const label = t('editor.timeSignature');

  const [chooseTimeSig] = useAsyncAction(async () => {
    const choice = await openSheet(TimeSignatureSheet, { title: label, timeSig });
    if (choice) store.getState().editField('timeSig', choice);
  });

  return <PickerField label={label} value={timeSig} style={style} onPress={chooseTimeSig} />;
}

function TimeSignatureSheet({ title, timeSig, closeSheet }) {
  return (
    <Sheet title={title}>
      <OptionGrid
        options={[...new Set([...TIME_SIGNATURES, timeSig])]}
        columnCount={5}
        isSelected={(option) => option === timeSig}
        onSelect={closeSheet}
      />
    </Sheet>
  );
}

function PickerField({ label, value, color, remark, style, onPress }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Label aria-hidden numberOfLines={1}>
        {label}
      </Label>
      <Touchable aria-label={`${label}: ${value}`} style={styles.frame} onPress={() => onPress()}>
        <AppText variant="rowTitle" color={color}>
          {value}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={1} style={styles.remark}>
          {remark}
        </AppText>
        <Icon name="chevron-down" size={18} color="textTertiary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  frame: {
    ...createInputFrameStyle(colors),
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
  },
  remark: { flex: 1 },
}));

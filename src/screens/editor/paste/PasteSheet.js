import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FONTS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { convertChart } from '../../../domain/chart/convertChart';
import { appendChart, replaceChart } from '../../../domain/editor/pasteChart';
import { useErrorFormatter } from '../../../hooks/useErrorFormatter';
import { TextArea } from '../TextArea';
import { PastePreview } from './PastePreview';
import { PasteSummary } from './PasteSummary';

const TABS = ['preview', 'text'];

function tryConversion(text, isCapoApplied) {
  try {
    return { conversion: convertChart(text, { isCapoApplied }), error: null };
  } catch (error) {
    return { conversion: null, error };
  }
}

/** Shows the chart in `clipboardText` for correction, and closes with `draft` plus that chart. */
export function PasteSheet({ clipboardText, draft, closeSheet }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const formatError = useErrorFormatter();
  const [text, setText] = useState(clipboardText);
  const isBlank = text.trim() === '';
  const [tab, setTab] = useState(isBlank ? 'text' : 'preview');
  const [isCapoApplied, setIsCapoApplied] = useState(true);
  const { conversion, error } = useMemo(
    () => tryConversion(text, isCapoApplied),
    [text, isCapoApplied],
  );
  const hasChart = draft.sections.length > 0;
  const applyChart = hasChart ? appendChart : replaceChart;

  return (
    <Sheet
      isFullHeight
      title={t('editor.paste.title')}
      hasUnsavedInput={text !== clipboardText}
      footer={
        <>
          {hasChart && (
            <Button
              variant="destructive"
              label={t('editor.paste.replace')}
              disabled={!conversion}
              onPress={() => closeSheet(replaceChart(draft, conversion, createId))}
            />
          )}
          <SheetActions
            submitLabel={hasChart ? t('editor.paste.append') : t('editor.paste.use')}
            isSubmitDisabled={!conversion}
            onSubmit={() => closeSheet(applyChart(draft, conversion, createId))}
            onCancel={closeSheet}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('editor.paste.view')}
        options={TABS.map((value) => ({ value, label: t(`editor.paste.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'text' && (
        <TextArea
          autoCapitalize="none"
          autoCorrect={false}
          // iOS would otherwise add and remove spaces, which place the chords.
          smartInsertDelete={false}
          label={t('editor.paste.textLabel')}
          hint={isBlank ? t('editor.paste.emptyClipboard') : t('editor.paste.textHint')}
          error={error && !isBlank ? formatError(error) : null}
          value={text}
          inputStyle={styles.source}
          onChangeText={setText}
        />
      )}
      {tab === 'preview' && error && (
        <Banner tone="error" icon="alert-circle" message={formatError(error)} />
      )}
      {tab === 'preview' && conversion && (
        <PastePreview
          sections={conversion.sections}
          header={
            <PasteSummary
              conversion={conversion}
              fields={draft.fields}
              isCapoApplied={isCapoApplied}
              onCapoToggle={setIsCapoApplied}
            />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  source: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 19 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { FONTS, RADIUS, SPACING } from '../../constants/theme';
import { useLibraryStore } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import { getDocumentName } from './documentLabels';
import { useContentCopy } from './useContentCopy';

const PREVIEW_LINE_COUNT = 12;

/** Offers the content of a write that the server refused, of which this is the only copy. */
export function RefusalSheet({ refusal, closeSheet }) {
  const { id, collectionName, content } = refusal;
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestConfirmation } = useOverlays();
  const dismissRefusal = useLibraryStore((state) => state.dismissRefusal);
  const [isCopied, setIsCopied] = useState(false);
  const { formatContent, copyContent } = useContentCopy(collectionName, content, {
    onCopied: () => setIsCopied(true),
  });

  const confirmLoss = () =>
    requestConfirmation({
      title: t('sync.refusal.confirmTitle'),
      message: t('sync.refusal.confirmMessage'),
      confirmLabel: t('sync.refusal.confirm'),
      isDestructive: true,
    });

  const [handleDismiss] = useAsyncAction(async () => {
    if (!isCopied && !(await confirmLoss())) return;
    await dismissRefusal(id);
    closeSheet();
  });

  return (
    <Sheet
      title={getDocumentName(content)}
      subtitle={t(`sync.refusal.explanation.${collectionName}`)}
      footer={
        <>
          <Button icon="copy-outline" label={t('sync.copyVersion.mine')} onPress={copyContent} />
          <Button variant="secondary" label={t('sync.dismiss')} onPress={handleDismiss} />
        </>
      }
    >
      <View style={styles.preview}>
        <AppText variant="caption" numberOfLines={PREVIEW_LINE_COUNT} style={styles.previewText}>
          {formatContent()}
        </AppText>
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { padding: SPACING.md, borderRadius: RADIUS.input, backgroundColor: colors.background },
  previewText: { fontFamily: FONTS.mono },
}));

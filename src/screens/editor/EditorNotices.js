import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useConnectionStore, useLibraryStore } from '../../contexts/StoresContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import { useOverlays } from '../../hooks/useOverlays';
import { useDraft } from './editorStore';

/** Returns "deleted" or "changed" if a bandmate has done that to `song` since `baseVersion`. */
function getRemoteChange(song, baseVersion, userId) {
  if (!song || song.version <= baseVersion || song.updatedBy === userId) return null;
  return song.deletedAt === null ? 'changed' : 'deleted';
}

export function EditorNotices({ session, onDiscardDraft }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const { userId } = useMembership();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const hasSections = useDraft(session.store, (draft) => draft.sections.length > 0);
  const remoteChange = useLibraryStore((state) =>
    getRemoteChange(state.songsById[session.songId], session.baseVersion, userId),
  );

  const [discardDraft] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscardDraft();
  });

  return (
    <>
      {session.isRestored && (
        <Banner
          icon="time-outline"
          message={t('editor.draft.restored')}
          actionLabel={t('editor.draft.discard')}
          onAction={() => discardDraft()}
        />
      )}
      {session.damagedSections !== null && !hasSections && (
        <Banner tone="error" icon="alert-circle" message={t('editor.damaged.notice')} />
      )}
      {remoteChange && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          message={t(`editor.remoteChanges.${remoteChange}`)}
        />
      )}
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('editor.offline')} />
      )}
    </>
  );
}

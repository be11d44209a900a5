import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { groupRequests } from '../../../domain/guests/groupRequests';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';
import { EmptyCard } from './EmptyCard';
import { LiveRequestRow } from './LiveRequestRow';
import { PagedRowGroup } from './PagedRowGroup';
import { useGuestAccess } from './useGuestAccess';
import { useGuestActions } from './useGuestActions';
import { useGuestStore } from './useGuestStore';

const renderRow = (group) => <LiveRequestRow group={group} />;

/** The new requests of the live session, and below them the accepted ones. */
export function RequestQueue({ sessionId, findLibrarySong }) {
  const { t } = useTranslation();
  const { isLeader } = useGuestAccess();
  const requests = useGuestStore(sessionId, (state) => state.requests);
  const newGroups = useRequestGroups(requests, 'new', findLibrarySong);
  const acceptedGroups = useRequestGroups(requests, 'accepted', findLibrarySong);

  return (
    <>
      <SectionHeader title={t('guests.requests.title')} />
      {newGroups.length > 0 ? (
        <PagedRowGroup items={newGroups} renderRow={renderRow} />
      ) : (
        <EmptyCard icon="musical-notes-outline" message={t('guests.requests.empty')} />
      )}
      {isLeader && newGroups.length > 1 && <DismissAllButton groups={newGroups} />}
      {acceptedGroups.length > 0 && (
        <>
          <SectionHeader title={t('guests.requests.accepted')} />
          <PagedRowGroup items={acceptedGroups} renderRow={renderRow} />
        </>
      )}
    </>
  );
}

function useRequestGroups(requests, state, findLibrarySong) {
  return useMemo(() => {
    const matchingRequests = requests.filter((request) => request.state === state);
    return groupRequests(matchingRequests, findLibrarySong);
  }, [requests, state, findLibrarySong]);
}

function DismissAllButton({ groups }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const { isConnected } = useGuestAccess();
  const { setRequestState } = useGuestActions();
  const [dismissRequests, isDismissing] = useAsyncAction((requestIds) =>
    setRequestState(requestIds, 'dismissed'),
  );

  async function confirmDismissal() {
    const requestIds = groups.flatMap((group) => group.requestIds);
    const isConfirmed = await requestConfirmation({
      title: t('guests.requests.confirmTitle', { requestCount: requestIds.length }),
      message: t('guests.requests.confirmMessage'),
      confirmLabel: t('guests.requests.dismissAll'),
      isDestructive: true,
    });
    if (isConfirmed) dismissRequests(requestIds);
  }

  return (
    <Button
      variant="link"
      size="small"
      label={t('guests.requests.dismissAll')}
      isLoading={isDismissing}
      disabled={!isConnected}
      onPress={confirmDismissal}
    />
  );
}

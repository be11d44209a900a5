import { memo } from 'react';
import { ScrollContent } from '../../../components/ScrollContent';
import { useLiveStore } from '../../../contexts/StoresContext';
import { GuestDataGate } from './GuestDataGate';
import { GuestWindowCard } from './GuestWindowCard';
import { PollSection } from './PollSection';
import { RequestQueue } from './RequestQueue';
import { TippingSwitchRow } from './TippingSwitchRow';
import { TipSection } from './TipSection';
import { useGuestStore } from './useGuestStore';
import { useSongMatcher } from './useSongMatcher';

/**
 * The live session's guest window, requests, poll and tips. The leader controls the requests and
 * polls, an admin the tips, and both the window. Other members only read.
 */
export const GuestPanel = memo(function GuestPanel() {
  const sessionId = useLiveStore((state) => state.liveSession?.id);
  const tips = useGuestStore(sessionId, (state) => state.tips);
  const findLibrarySong = useSongMatcher();

  if (!sessionId) return null;
  return (
    <ScrollContent>
      <GuestWindowCard sessionId={sessionId} />
      <GuestDataGate sessionId={sessionId}>
        <RequestQueue sessionId={sessionId} findLibrarySong={findLibrarySong} />
        <PollSection sessionId={sessionId} findLibrarySong={findLibrarySong} />
        <TipSection tips={tips} switchRow={<TippingSwitchRow />} />
      </GuestDataGate>
    </ScrollContent>
  );
});

import { Banner } from '../../components/Banner';
import { SongChart } from '../../components/chart/SongChart';
import { StandbyView } from './StandbyView';

/** The chart on screen under its setlist note, or the standby view if there is none. */
export function LiveChart({ view }) {
  if (!view.shownEntry) return <StandbyView view={view} />;
  const { song, item } = view.shownEntry;
  return (
    <SongChart
      song={song}
      setItem={item}
      header={Boolean(item.note) && <Banner message={item.note} />}
    />
  );
}

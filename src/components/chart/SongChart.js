import { useSongChart } from '../../hooks/useSongChart';
import { ChartScrollView } from './ChartScrollView';

/**
 * Fills its parent with the scrolling chart of `song`, under the element `header`. It is in the key
 * of `setItem` if there is one, and for the member's default role.
 */
export function SongChart({ song, setItem, header }) {
  const chart = useSongChart({ song, setItem });
  return <ChartScrollView chart={chart} header={header} />;
}

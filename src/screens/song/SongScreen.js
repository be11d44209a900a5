import { Screen } from '../../components/Screen';
import { SongDetail } from './SongDetail';

export function SongScreen({ route }) {
  return (
    <Screen>
      <SongDetail {...route.params} hasBackButton />
    </Screen>
  );
}

import { Screen } from '../../components/Screen';
import { SetlistDetail } from './SetlistDetail';
import { SetlistNotFound } from './SetlistNotFound';
import { useSetlist } from './useSetlist';

export function SetlistScreen({ navigation, route }) {
  const setlist = useSetlist(route.params.setlistId);
  return (
    <Screen>
      {setlist ? (
        <SetlistDetail setlist={setlist} onDeleted={() => navigation.goBack()} />
      ) : (
        <SetlistNotFound />
      )}
    </Screen>
  );
}

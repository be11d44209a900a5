import { DocumentNotFound } from '../../components/DocumentNotFound';
import { Screen } from '../../components/Screen';
import { SetlistDetail } from './SetlistDetail';
import { useSetlist } from './useSetlist';

export function SetlistScreen({ navigation, route }) {
  const setlist = useSetlist(route.params.setlistId);
  return (
    <Screen>
      {setlist ? (
        <SetlistDetail setlist={setlist} onDeleted={() => navigation.goBack()} />
      ) : (
        <DocumentNotFound documentType="setlist" />
      )}
    </Screen>
  );
}

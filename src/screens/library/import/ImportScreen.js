import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FirstSyncGate } from '../../../components/FirstSyncGate';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { ImportPreview } from './ImportPreview';
import { useSongImport } from './useSongImport';

function ImportProgress({ step, doneCount, totalCount }) {
  const { t } = useTranslation();
  const title = step === 'reading' ? t('library.import.reading') : t('library.import.converting');
  return (
    <EmptyState
      icon="documents-outline"
      title={title}
      message={t('library.import.progress', { doneCount, totalCount })}
    >
      <ProgressBar label={title} fraction={doneCount / totalCount} />
    </EmptyState>
  );
}

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { state, plan, pickFiles, saveSongs } = useSongImport();
  const { step } = state;

  return (
    <Screen>
      <StackHeader title={t('library.import.title')} />
      {/* Duplicates can be found only in a complete library. */}
      <FirstSyncGate>
        {step === 'idle' && (
          <EmptyState
            icon="documents-outline"
            title={t('library.import.startTitle')}
            message={t('library.import.startMessage')}
          >
            {state.errorMessage && (
              <Banner tone="error" icon="alert-circle" message={state.errorMessage} />
            )}
            <Button
              icon="folder-open-outline"
              label={t('library.import.chooseFiles')}
              onPress={pickFiles}
            />
            <AppText variant="caption" color="textTertiary" isCentered>
              {t('library.import.extensions')}
            </AppText>
          </EmptyState>
        )}
        {(step === 'reading' || step === 'converting') && <ImportProgress {...state} />}
        {(step === 'preview' || step === 'saving') && (
          <ImportPreview
            plan={plan}
            importState={state}
            onPickFiles={pickFiles}
            onSave={saveSongs}
          />
        )}
        {step === 'done' && (
          <EmptyState
            icon="checkmark"
            title={t('library.import.doneTitle', { count: state.songCount })}
            message={t('library.import.doneMessage')}
          >
            <Button
              label={t('library.import.openLibrary')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
            />
            <Button
              variant="secondary"
              label={t('library.import.importMore')}
              onPress={pickFiles}
            />
          </EmptyState>
        )}
      </FirstSyncGate>
    </Screen>
  );
}

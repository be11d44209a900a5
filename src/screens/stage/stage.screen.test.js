import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { buildSetItem } from '../../../tests/support/builders';
import { buildNumberedSong } from '../../../tests/support/numberedSong';
import { Banner } from '../../components/Banner';
import { ServicesContext } from '../../contexts/ServicesContext';
import { StoresContext } from '../../contexts/StoresContext';
import { createI18n } from '../../lib/i18n';
import { createDeviceSettingsStore } from '../../stores/deviceSettingsStore';
import { createOverlayStore } from '../../stores/overlayStore';
import { createPreferencesStore } from '../../stores/preferencesStore';
import { StageView } from './StageView';

const NEXT_SONG = { title: 'Amber Avenue', key: 'Bm' };

function setPageSize(layout) {
  fireEvent(screen.getByTestId('stage-page'), 'layout', { nativeEvent: { layout } });
}

/** Renders a song of three pages, or of one page with a `lineCount` of 1. */
async function renderStage({ lineCount = 12, ...stageProps } = {}) {
  const i18n = createI18n('en');
  const services = {
    haptics: { playLightImpact: jest.fn() },
    keepAwake: { acquireLock: jest.fn(async () => {}), releaseLock: jest.fn(async () => {}) },
    keyEvents: { useKeyEventListener: jest.fn() },
  };
  const stores = {
    deviceSettings: createDeviceSettingsStore({ database: { bufferSingleRecord() {} } }).store,
    preferences: createPreferencesStore({}).store,
    overlay: createOverlayStore(),
  };
  const initialProps = { song: buildNumberedSong(lineCount), onExit: jest.fn(), ...stageProps };
  const createElement = (changedProps) => (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>
            <StageView {...initialProps} {...changedProps} />
          </NavigationContainer>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
  await renderAsync(createElement());
  setPageSize({ width: 358, height: 560 });

  return {
    services,
    updateProps: (changedProps) => screen.rerenderAsync(createElement(changedProps)),
    pressPedal(key) {
      const [listener] = services.keyEvents.useKeyEventListener.mock.lastCall;
      act(() => listener({ key, repeat: false }));
    },
  };
}

test('Stage mode keeps the screen awake', async () => {
  const { services } = await renderStage();
  expect(services.keepAwake.acquireLock).toHaveBeenCalledTimes(1);
});

test('a pedal turns the page', async () => {
  const { pressPedal } = await renderStage();
  pressPedal('PageDown');
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('the first page shows the setlist note', async () => {
  await renderStage({ setItem: buildSetItem({ note: 'Guitar starts alone' }) });
  expect(screen.getByLabelText('Guitar starts alone')).toBeOnTheScreen();
});

test('the first turn past the last page only announces the next song', async () => {
  const onNextSong = jest.fn();
  const { pressPedal } = await renderStage({ lineCount: 1, nextSong: NEXT_SONG, onNextSong });
  pressPedal('PageDown');
  expect(screen.getByTestId('song-announcement')).toHaveTextContent(
    'Turn again forAmber Avenue· Bm',
  );
  expect(onNextSong).not.toHaveBeenCalled();
});

test.each([
  ['PageDown', 'onNextSong'],
  ['PageUp', 'onPreviousSong'],
])('a second %s past the chart calls %s', async (key, callbackName) => {
  const callback = jest.fn();
  const { pressPedal } = await renderStage({ lineCount: 1, [callbackName]: callback });
  pressPedal(key);
  pressPedal(key);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('another song starts on its first page', async () => {
  const { pressPedal, updateProps } = await renderStage();
  pressPedal('PageDown');
  await updateProps({ song: buildNumberedSong(12) });
  expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

test('a banner keeps the page', async () => {
  const { pressPedal, updateProps } = await renderStage();
  pressPedal('PageDown');
  await updateProps({ banner: <Banner message="Reconnecting" /> });
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test("a rotation keeps the reader's line on screen", async () => {
  const { pressPedal } = await renderStage();
  pressPedal('PageDown');
  setPageSize({ width: 780, height: 200 });
  expect(screen.getByLabelText(/^Line 5 /)).toBeOnTheScreen();
});

test("a larger scale keeps the reader's line on screen", async () => {
  const { pressPedal } = await renderStage();
  pressPedal('PageDown');
  pressPedal('PageDown');
  fireEvent.press(screen.getByRole('button', { name: 'Text size' }));
  fireEvent.press(screen.getByRole('button', { name: 'Larger text' }));
  expect(screen.getByText(/^Line.9/)).toHaveStyle({ fontSize: 34 });
});

test('the exit button works while taps are locked', async () => {
  const onExit = jest.fn();
  await renderStage({ onExit });
  fireEvent.press(screen.getByRole('switch', { name: 'Lock against stray taps' }));
  fireEvent.press(screen.getByRole('button', { name: 'Exit Stage mode' }));
  expect(onExit).toHaveBeenCalledTimes(1);
});

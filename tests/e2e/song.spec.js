import { getButton, getVisibleText } from '../support/appDriver';
import { buildLine, buildSection, buildSong } from '../support/builders';
import { expect, test } from '../support/e2eTest';
import { openSeededSong, selectRadio, tapRepeatedly } from '../support/songDriver';

test('acceptance 5: G transposed by 2 with capo 2 reads key A and G shapes', async ({ page }) => {
  await openSeededSong(page, buildSong({ key: 'G' }));
  await tapRepeatedly(getButton(page, 'Transpose up'), 2);
  await expect(page.getByTestId('chart-chord')).toHaveText(['A', 'E/G#']);
  await tapRepeatedly(getButton(page, 'Capo up'), 2);

  await expect(page.getByRole('status', { name: 'Key +2: A' })).toBeVisible();
  await expect(getVisibleText(page, 'Sounds in A · play G shapes')).toBeVisible();
  await expect(page.getByTestId('chart-chord')).toHaveText(['G', 'D/F#']);
});

test('acceptance 6: switching to flats shows A# as Bb', async ({ page }) => {
  await openSeededSong(page, buildSong({ key: 'G' }));
  await tapRepeatedly(getButton(page, 'Transpose up'), 3);
  await selectRadio(page, 'Sharps');
  await expect(page.getByTestId('chart-chord')).toHaveText(['A#', 'F/A']);

  await selectRadio(page, 'Flats');
  await expect(page.getByTestId('chart-chord')).toHaveText(['Bb', 'F/A']);
});

test('acceptance 7: the drums view hides chords and keeps sections and BPM', async ({ page }) => {
  await openSeededSong(page, buildSong({ bpm: 96 }));
  await expect(page.getByTestId('chart-chord')).toHaveText(['G', 'D/F#']);
  await selectRadio(page, 'Drums');

  await expect(page.getByText('D/F#')).toHaveCount(0);
  await expect(getVisibleText(page, 'Verse 1')).toBeVisible();
  await expect(getVisibleText(page, '96')).toBeVisible();
});

/** Runs in the page: returns the `{ left, top }` of each chord and each capital of the lyrics. */
function measureChordsAndCapitals(chart) {
  function measureCharacter(element, offset) {
    const range = chart.ownerDocument.createRange();
    range.setStart(element.firstChild, offset);
    range.setEnd(element.firstChild, offset + 1);
    const { left, top } = range.getBoundingClientRect();
    return { left, top };
  }
  const findElements = (testId) => [...chart.querySelectorAll(`[data-testid=${testId}]`)];
  return {
    chords: findElements('chart-chord').map((element) => measureCharacter(element, 0)),
    capitals: findElements('chart-lyric').flatMap((element) =>
      [...element.textContent.matchAll(/\p{Lu}/gu)].map(({ index }) =>
        measureCharacter(element, index),
      ),
    ),
  };
}

test('each chord starts within 1 px of its character, wrapped and mid-word too', async ({
  page,
}) => {
  // Each capital marks the character of a chord.
  const text =
    'Every little town reMembers june, and the headLIghts on the Water find çınarın gölgeSinde ıŞıklar';
  const chords = [...text.matchAll(/\p{Lu}/gu)].map(({ index }) => [index, 'F#m7']);
  const lines = [buildLine(text, Object.fromEntries(chords))];
  await openSeededSong(page, buildSong({ sections: [buildSection({ lines })] }));
  await expect(page.getByTestId('chart-chord')).toHaveCount(7);

  const positions = await page.getByTestId('chart').evaluate(measureChordsAndCapitals);
  const distances = positions.chords.map(({ left }, index) =>
    Math.abs(left - positions.capitals[index].left),
  );
  expect(new Set(positions.chords.map(({ top }) => top)).size).toBe(3);
  expect(Math.max(...distances)).toBeLessThanOrEqual(1);
});

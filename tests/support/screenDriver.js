import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { adminFirestore } from '../../dev/seed/adminClients';

/** Presses `element`, and waits for the exit animation of any sheet that this closes. */
async function pressElement(element) {
  // The handler's promise is not returned, because it can wait for a confirmation.
  await act(async () => {
    fireEvent.press(element);
  });
  await waitFor(() =>
    expect(screen.queryAllByTestId('closing-sheet', { hidden: true }).length).toBe(0),
  );
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressRadio(name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function pressLabel(label) {
  await pressElement(await screen.findByLabelText(label));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

/** Waits until the server's document at `path` has `expectedFields`. */
export function expectStoredFields(path, expectedFields) {
  return waitFor(async () =>
    expect((await adminFirestore.doc(path).get()).data()).toMatchObject(expectedFields),
  );
}

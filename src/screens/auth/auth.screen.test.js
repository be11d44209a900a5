import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedUser } from '../../../dev/seed/seedDocuments';
import { renderApp } from '../../../tests/support/renderApp';

async function submitSignIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).not.toBeOnTheScreen());
}

test('an invalid email is reported beside its field', async () => {
  await renderApp();
  await submitSignIn({ email: 'guitar@', password: 'secret' });
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address.');
});

test('a wrong password shows its cause on Sign in', async () => {
  const user = await seedUser();
  await renderApp();
  await submitSignIn({ ...user, password: 'wrong-password' });
  expect(await screen.findByRole('alert')).toHaveTextContent('The email or password is wrong.');
});

test('a user without a band goes to Band setup', async () => {
  const user = await seedUser();
  await renderApp();
  await submitSignIn(user);
  expect(await screen.findByLabelText('Band name')).toBeOnTheScreen();
});

test('Band setup refuses a name of 61 characters', async () => {
  const user = await seedUser();
  await renderApp();
  await submitSignIn(user);
  fireEvent.changeText(await screen.findByLabelText('Band name'), 'a'.repeat(61));
  fireEvent.press(screen.getByRole('button', { name: 'Create band' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 1 to 60 characters.');
});

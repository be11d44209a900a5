import { fireEvent, screen } from '@testing-library/react-native';
import { seedBand, seedUser } from '../../../dev/seed/seedDocuments';
import { renderApp } from '../../../tests/support/renderApp';
import { pressButton, pressRadio } from '../../../tests/support/screenDriver';

async function submitSignIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

async function openBandSetup() {
  const user = await seedUser();
  await renderApp();
  await submitSignIn(user);
  await screen.findByLabelText('Band name');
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

test('Band setup refuses a name of 61 characters', async () => {
  await openBandSetup();
  fireEvent.changeText(screen.getByLabelText('Band name'), 'a'.repeat(61));
  await pressButton('Create band');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 60 characters.');
});

test('after a refused band name, Join a band starts without an error', async () => {
  await openBandSetup();
  await pressButton('Create band');
  await pressRadio('Join a band');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a lower-case invite code joins the band and opens its library', async () => {
  const { inviteCode } = await seedBand();
  await openBandSetup();
  await pressRadio('Join a band');
  fireEvent.changeText(screen.getByLabelText('Invite code'), inviteCode.toLowerCase());
  await pressButton('Join band');
  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});

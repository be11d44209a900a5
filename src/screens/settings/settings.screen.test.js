import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { adminAuth, adminFirestore } from '../../../dev/seed/adminClients';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSong } from '../../../tests/support/builders';
import { invokeCallable } from '../../../tests/support/callables';
import { renderApp } from '../../../tests/support/renderApp';
import { expectStoredFields, pressLabel, pressText } from '../../../tests/support/screenDriver';
import { callFunction } from '../../lib/firebase/callables';

// The real handlers run in this process: the Functions emulator takes seconds to start each one.
jest.mock('../../lib/firebase/callables');
callFunction.mockImplementation(({ auth }, name, input) =>
  invokeCallable(name, input, { userId: auth.currentUser.uid }),
);

const TIP_SETTINGS = {
  currency: 'GBP',
  paymentLink: null,
  iban: 'GB82WEST12345698765432',
  accountName: null,
};

/** Opens Settings in a band of two, as its admin or, with a `memberIndex` of 1, as its bassist. */
async function renderSettings({ memberIndex = 0, bandFields } = {}) {
  const band = await seedBand({
    members: [{}, { displayName: 'Bassist', instrument: 'bass' }],
    bandFields,
  });
  const user = band.members[memberIndex];
  const services = await renderApp({ user });
  await pressLabel('Settings');
  // The band's name and its member count arrive on separate listeners.
  await screen.findByText('Sample Band');
  await screen.findByText('2');
  const bandPath = `bands/${band.bandId}`;
  const bassistPath = `${bandPath}/memberships/${band.members[1].userId}`;
  return { ...services, ...band, user, bandPath, bassistPath };
}

describe('preferences', () => {
  test('each choice is stored in the profile', async () => {
    const { user } = await renderSettings();
    await pressText('Guitarist');
    fireEvent.changeText(await screen.findByDisplayValue('Guitarist'), 'Drummer');
    for (const text of ['Done', 'Drums', 'Flats', 'Light', 'Türkçe']) await pressText(text);
    await expectStoredFields(`users/${user.userId}`, {
      displayName: 'Drummer',
      defaultRole: 'drums',
      spelling: 'flats',
      theme: 'light',
      language: 'tr',
    });
  });

  test('Privacy opens in the language chosen on another device', async () => {
    const { user, openUrl, guestOrigin } = await renderSettings();
    const fields = { language: 'tr', updatedAt: FieldValue.serverTimestamp() };
    await act(() => adminFirestore.doc(`users/${user.userId}`).update(fields));
    await pressText('Gizlilik');
    expect(openUrl).toHaveBeenCalledWith(`${guestOrigin}/privacy#tr`);
  });

  test('the pedal test succeeds after a press in each direction', async () => {
    const { keyEvents } = await renderSettings();
    await pressText('Pedal test');
    const [handleKeyEvent] = keyEvents.useKeyEventListener.mock.lastCall;
    act(() => ['PageDown', 'PageUp'].forEach((key) => handleKeyEvent({ key })));
    expect(screen.getByText('Both pedals work. Ready for the stage.')).toBeOnTheScreen();
  });
});

describe('members', () => {
  async function renderMembers(options) {
    const context = await renderSettings(options);
    await pressText('Band members');
    return context;
  }

  test('Share sends the band’s name and invite code', async () => {
    const { sharing, inviteCode } = await renderMembers();
    await pressText('Share');
    expect(sharing.shareText).toHaveBeenCalledWith(
      `Join Sample Band on Tutti. Create an account, choose “Join a band” and enter this code: ${inviteCode}`,
    );
  });

  test('Copy gives the new code after the code is replaced', async () => {
    const { clipboard, inviteCode, bandPath } = await renderMembers();
    await pressText('Replace invite code');
    await pressText('Replace code');
    await waitFor(() =>
      expect(screen.queryAllByLabelText([...inviteCode].join(' ')).length).toBe(0),
    );
    await pressText('Copy');
    await expectStoredFields(bandPath, { inviteCode: clipboard.writeText.mock.lastCall[0] });
  });

  test('a plain member is not shown the invite code', async () => {
    await renderMembers({ memberIndex: 1 });
    await screen.findByText('Bass · You');
    expect(screen.queryByText('INVITE CODE')).toBeNull();
  });

  test('an admin renames the band', async () => {
    await renderMembers();
    await pressText('Rename band');
    fireEvent.changeText(await screen.findByDisplayValue('Sample Band'), 'Night Shift');
    await pressText('Done');
    expect(await screen.findByText('Night Shift')).toBeOnTheScreen();
  });

  test('an admin promotes a member', async () => {
    const { bassistPath } = await renderMembers();
    await pressText('Bassist');
    await pressText('Make admin');
    await screen.findByText('Make Bassist an admin?');
    await pressText('Make admin');
    await expectStoredFields(bassistPath, { role: 'admin' });
  });

  test('an admin removes a member', async () => {
    await renderMembers();
    await pressText('Bassist');
    await pressText('Remove from band');
    await screen.findByText('Remove Bassist?');
    await pressText('Remove from band');
    expect(await screen.findByText('1 MEMBER')).toBeOnTheScreen();
  });
});

describe('tip details', () => {
  async function submitTipFields(textsByLabel) {
    await pressText('Tip details');
    for (const [label, text] of Object.entries(textsByLabel)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
    await pressText('Save');
  }

  test('an empty form asks for a link or an IBAN', async () => {
    await renderSettings();
    await submitTipFields({});
    expect(screen.getByText('Enter a payment link or an IBAN.')).toBeOnTheScreen();
  });

  test('each invalid field shows its own reason', async () => {
    await renderSettings();
    await submitTipFields({ 'Payment link': 'http://pay.example/band', IBAN: 'GB82 WEST' });
    expect(screen.getByText('Enter a full link that starts with https://')).toBeOnTheScreen();
    expect(screen.getByText('This IBAN is not valid. Check each character.')).toBeOnTheScreen();
  });

  test('a typed IBAN is stored with the currency of the device’s region', async () => {
    const { bandPath } = await renderSettings();
    await submitTipFields({ IBAN: 'gb82 west 1234 5698 7654 32' });
    await expectStoredFields(bandPath, { tipSettings: TIP_SETTINGS });
  });

  test('removing the details turns tipping off', async () => {
    const { bandPath } = await renderSettings({
      bandFields: { tipSettings: TIP_SETTINGS, tipsEnabled: true },
    });
    await pressText('Tip details');
    await pressText('Remove tip details');
    await screen.findByText('Remove the tip details?');
    await pressText('Remove tip details');
    await expectStoredFields(bandPath, { tipSettings: null, tipsEnabled: false });
  });
});

describe('leaving the band', () => {
  async function renderExportOffer() {
    const { bandId, members } = await seedBand({ songs: [buildSong({ artist: null })] });
    const services = await renderApp({ user: members[0] });
    // An export needs the whole library, and setlists download last.
    await pressLabel('Setlists');
    await screen.findByText('No setlists yet');
    await pressLabel('Settings');
    await screen.findByText('Sample Band');
    await screen.findByText('Just you so far. Invite the others.');
    await pressText('Leave band');
    await screen.findByText('Take your songs with you');
    return { ...services, bandReference: adminFirestore.doc(`bands/${bandId}`) };
  }

  test('the last admin promotes a member first', async () => {
    const { bassistPath } = await renderSettings();
    await pressText('Leave band');
    await pressText('Bassist');
    await pressText('Make admin');
    await screen.findByText('Leave the band?');
    await pressText('Leave band');
    await screen.findByLabelText('Band name');
    await expectStoredFields(bassistPath, { role: 'admin' });
  });

  test('the last member is offered an export', async () => {
    const { sharing } = await renderExportOffer();
    await pressText('Export songs');
    expect(sharing.shareFile.mock.lastCall[0].fileName).toBe('Sample Band.zip');
  });

  test('the last member’s confirmation deletes the band', async () => {
    const { bandReference } = await renderExportOffer();
    await pressText('Continue to deletion');
    await pressText('Leave and delete band');
    await screen.findByLabelText('Band name');
    await waitFor(async () => expect((await bandReference.get()).exists).toBe(false));
  });
});

describe('the account', () => {
  async function submitAccountDeletion(password) {
    await pressText('Delete account');
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressText('Delete my account');
    await pressText('Delete for good');
  }

  test('a confirmed sign-out returns to Sign in', async () => {
    await renderSettings();
    await pressText('Sign out');
    await screen.findByText('Sign out?');
    await pressText('Sign out');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('a wrong password on Delete account is reported beside its field', async () => {
    await renderSettings({ memberIndex: 1 });
    await submitAccountDeletion('wrong-password');
    expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
  });

  test('a removed member deletes their account from Band setup', async () => {
    const { user, bassistPath } = await renderSettings({ memberIndex: 1 });
    await act(() => adminFirestore.doc(bassistPath).delete());
    await screen.findByLabelText('Band name');
    await submitAccountDeletion(user.password);
    await screen.findByLabelText('Email');
    await expect(adminAuth.getUser(user.userId)).rejects.toHaveProperty(
      'code',
      'auth/user-not-found',
    );
  });
});

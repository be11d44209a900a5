import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { adminFirestore } from '../../../dev/seed/adminClients';
import { seedBand } from '../../../dev/seed/seedDocuments';
import { buildSong } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/renderApp';
import { pressText } from '../../../tests/support/screenDriver';

const TIP_SETTINGS = {
  currency: 'GBP',
  paymentLink: null,
  iban: 'GB82WEST12345698765432',
  accountName: null,
};

/** Reads inside `act`, because a sheet can finish closing meanwhile. */
function readDocument(path) {
  return act(async () => (await adminFirestore.doc(path).get()).data());
}

/** Opens Settings in a band of two, as its admin or, with a `memberIndex` of 1, as its bassist. */
async function renderSettings({ memberIndex = 0, bandFields } = {}) {
  const band = await seedBand({
    members: [{}, { displayName: 'Bassist', instrument: 'bass' }],
    bandFields,
  });
  const services = await renderApp({ user: band.members[memberIndex] });
  await pressText('Settings');
  await screen.findByText('2');
  const readBand = () => readDocument(`bands/${band.bandId}`);
  return { ...services, ...band, readBand };
}

describe('preferences', () => {
  test('Privacy opens the page in the chosen language', async () => {
    const { openUrl, guestOrigin } = await renderSettings();
    await pressText('Türkçe');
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
  test('Share sends the band’s name and invite code', async () => {
    const { sharing, inviteCode } = await renderSettings();
    await pressText('Band members');
    await pressText('Share');
    expect(sharing.shareText).toHaveBeenCalledWith(
      `Join Sample Band on Tutti. Create an account, choose “Join a band” and enter this code: ${inviteCode}`,
    );
  });

  test('Copy gives the new code after the code is replaced', async () => {
    const { clipboard, inviteCode, readBand } = await renderSettings();
    await pressText('Band members');
    await pressText('Replace invite code');
    await pressText('Replace code');
    await screen.findByText('The invite code is new.');
    const newCode = (await readBand()).inviteCode;
    await screen.findByLabelText([...newCode].join(' '));
    await pressText('Copy');
    expect(newCode).not.toBe(inviteCode);
    expect(clipboard.writeText).toHaveBeenCalledWith(newCode);
  });

  test('a plain member is not shown the invite code', async () => {
    await renderSettings({ memberIndex: 1 });
    await pressText('Band members');
    expect(screen.getByText('Bass · You')).toBeOnTheScreen();
    expect(screen.queryByText('INVITE CODE')).toBeNull();
  });

  test('an admin renames the band', async () => {
    await renderSettings();
    await pressText('Band members');
    await pressText('Rename band');
    fireEvent.changeText(await screen.findByDisplayValue('Sample Band'), 'Night Shift');
    await pressText('Done');
    expect(await screen.findByText('Night Shift')).toBeOnTheScreen();
  });

  test('an admin promotes a member', async () => {
    const { bandId, members } = await renderSettings();
    await pressText('Band members');
    await pressText('Bassist');
    await pressText('Make admin');
    await screen.findByText('Make Bassist an admin?');
    await pressText('Make admin');
    await screen.findByText('Bassist is now an admin.');
    const membership = await readDocument(`bands/${bandId}/memberships/${members[1].userId}`);
    expect(membership.role).toBe('admin');
  });
});

describe('tip details', () => {
  async function submitTipField(label, text) {
    await pressText('Tip details');
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await pressText('Save');
  }

  test.each([
    ['Payment link', '', 'Enter a payment link or an IBAN.'],
    ['Payment link', 'http://pay.example/band', 'Enter a full link that starts with https://'],
    ['IBAN', 'GB82 WEST 1234 5698 7654 33', 'This IBAN is not valid. Check each character.'],
  ])('%s "%s" is refused with its reason', async (label, text, expectedMessage) => {
    await renderSettings();
    await submitTipField(label, text);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a typed IBAN is stored with the currency of the device’s region', async () => {
    const { readBand } = await renderSettings();
    await submitTipField('IBAN', 'gb82 west 1234 5698 7654 32');
    await screen.findByText('Tip details saved.');
    expect((await readBand()).tipSettings).toEqual(TIP_SETTINGS);
  });

  test('removing the details turns tipping off', async () => {
    const { readBand } = await renderSettings({
      bandFields: { tipSettings: TIP_SETTINGS, tipsEnabled: true },
    });
    await pressText('Tip details');
    await pressText('Remove tip details');
    await screen.findByText('Remove the tip details?');
    await pressText('Remove tip details');
    await screen.findByText('Tip details removed.');
    expect(await readBand()).toMatchObject({ tipSettings: null, tipsEnabled: false });
  });
});

describe('leaving', () => {
  test('the last admin promotes a member before leaving', async () => {
    const { bandId, members } = await renderSettings();
    await pressText('Leave band');
    await pressText('Bassist');
    await pressText('Make admin');
    await screen.findByText('Leave the band?');
    await pressText('Leave band');
    await screen.findByLabelText('Band name');
    const membership = await readDocument(`bands/${bandId}/memberships/${members[1].userId}`);
    expect(membership.role).toBe('admin');
  });

  test('the last member is offered an export before leaving', async () => {
    const { members } = await seedBand({ songs: [buildSong()] });
    const { sharing } = await renderApp({ user: members[0] });
    await screen.findByText('River Road');
    await pressText('Settings');
    await screen.findByText('Just you so far. Invite the others.');
    await pressText('Leave band');
    await screen.findByText('Take your songs with you');
    await pressText('Export songs');
    expect(sharing.shareFile.mock.lastCall[0].fileName).toBe('Sample Band.zip');
  });

  test('a wrong password on Delete account is reported beside its field', async () => {
    await renderSettings({ memberIndex: 1 });
    await pressText('Delete account');
    fireEvent.changeText(screen.getByLabelText('Password'), 'wrong-password');
    await pressText('Delete my account');
    await pressText('Delete for good');
    // A closing sheet's timer throws if it fires after Jest has torn down the environment.
    await waitFor(() =>
      expect(screen.queryAllByText('Delete for good', { includeHiddenElements: true }).length).toBe(
        0,
      ),
    );
    expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
  });
});

import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { createReasonError } from './errors';

function readUser(authUser) {
  return authUser && { id: authUser.uid, email: authUser.email };
}

/** Calls `onUser({ id, email } | null)`. The first call can wait for a network request. */
export function subscribeToUser({ auth }, onUser) {
  return onAuthStateChanged(auth, (authUser) => onUser(readUser(authUser)));
}

export async function signInUser({ auth }, { email, password }) {
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  return readUser(user);
}

export async function createUser({ auth }, { email, password }) {
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  return readUser(user);
}

/** Also resolves for an unknown `email`, so that the form does not reveal who has an account. */
export async function sendPasswordReset({ auth }, email, language) {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export async function reauthenticateUser({ auth }, password) {
  await auth.authStateReady();
  const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
  await reauthenticateWithCredential(auth.currentUser, credential);
}

export function signOutUser({ auth }) {
  return signOut(auth);
}

/** Rejects unless requests are sent as `userId`. Auth can sign a user out at any time. */
export async function assertCurrentUser({ auth }, userId) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) {
    throw createReasonError('signedOut', `userId ${userId} is not the current user`);
  }
}

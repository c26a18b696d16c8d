import {
  connectAuthEmulator,
  EmailAuthProvider,
  initializeAuth,
  linkWithCredential,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

export function createAuthClient(app, persistence, emulators) {
  const auth = initializeAuth(app, { persistence });
  if (emulators) connectAuthEmulator(auth, `http://${emulators.host}:${emulators.authPort}`, { disableWarnings: true });

  return {
    /** Resolves with the uid of the current sign-in, or null. */
    async getUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },

    /** Signs in as a new anonymous user and resolves with its uid. */
    async createAnonymousUser() {
      // signInAnonymously returns the current user when that user is anonymous.
      await signOut(auth);
      const { user } = await signInAnonymously(auth);
      return user.uid;
    },

    /** Resolves with the credential's uid. A rejection leaves the current sign-in unchanged. */
    async signIn({ email, password }) {
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      return user.uid;
    },

    async linkCredential({ email, password }) {
      await linkWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password));
    },
  };
}

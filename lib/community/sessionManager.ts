import type { Session } from "@/lib/storage/sessionRecord";
import type { RecordStore } from "@/lib/storage/recordStore";

export type SignInReason = "save" | "follow" | "report" | "block" | "publish" | "expired";

export type SessionState = {
  isRestored: boolean;
  /** Null for a guest. */
  session: Session | null;
  /** Set while the sign-in sheet is open. */
  signInReason: SignInReason | null;
};

export type SessionManager = {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Rejects and keeps the session if its token cannot be removed from the phone. */
  endSession(): Promise<void>;
  /** Ends a session whose token the server refuses, even if the token cannot be removed. */
  discardSession(): Promise<void>;
  /**
   * Opens the sign-in sheet, and resolves once it has closed: true if there is a session then.
   * A call while the sheet is open resolves with false, so a double tap acts once.
   */
  requestSignIn(reason: SignInReason): Promise<boolean>;
  closeSignIn(): void;
  /** Ends `expiredSession` and opens the sheet. Resolves with true if the same member signed in again. */
  renewSession(expiredSession: Session): Promise<boolean>;
};

/** Ending a session unmounts the member's open sheet, and iOS presents one sheet at a time. */
const SHEET_DISMISSAL_MS = 400;

export function createSessionManager(
  record: RecordStore<Session | null>,
  /** Runs when a session starts or ends, after `getState` has changed and before any render. */
  onSessionChange: (previousSession: Session | null) => void,
): SessionManager {
  const listeners = new Set<() => void>();
  let state: SessionState = { isRestored: false, session: null, signInReason: null };
  let resolveSignIn: ((isSignedIn: boolean) => void) | undefined;
  let renewal: Promise<unknown> | undefined;

  function setState(changes: Partial<SessionState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setSession(session: Session | null): void {
    const previousSession = state.session;
    state = { ...state, session };
    onSessionChange(previousSession);
    listeners.forEach((listener) => listener());
  }

  function requestSignIn(signInReason: SignInReason): Promise<boolean> {
    if (state.signInReason !== null) return Promise.resolve(false);
    setState({ signInReason });
    return new Promise((resolve) => (resolveSignIn = resolve));
  }

  async function discardSession(): Promise<void> {
    setSession(null);
    await record.clear().catch(() => undefined);
  }

  async function expireSession(): Promise<void> {
    await discardSession();
    await new Promise((resolve) => setTimeout(resolve, SHEET_DISMISSAL_MS));
    await requestSignIn("expired");
  }

  return {
    requestSignIn,
    discardSession,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restoreSession() {
      // An unreadable keychain must not block the local features: the user is then a guest.
      setState({ isRestored: true, session: await record.read().catch(() => null) });
    },
    async startSession(session) {
      // `update` rejects while an unreadable value is stored.
      await record.clear();
      await record.update(() => session);
      setSession(session);
    },
    async endSession() {
      await record.clear();
      setSession(null);
    },
    closeSignIn() {
      setState({ signInReason: null });
      resolveSignIn?.(state.session !== null);
    },
    async renewSession(expiredSession) {
      if (state.session?.token === expiredSession.token) renewal = expireSession();
      await renewal;
      return state.session?.memberId === expiredSession.memberId;
    },
  };
}

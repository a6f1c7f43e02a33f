export interface AppleCredential {
  identityToken: string;
  /** Lets the server revoke the Apple token when the account is deleted. */
  authorizationCode: string | null;
  /** Apple sends it only with the first sign-in. */
  fullName: string | null;
}

export interface GoogleCredential {
  identityToken: string;
  fullName: string | null;
}

export interface AppleSignIn {
  /** Resolves to null when the user cancels. The token's claim is the SHA-256 hex of `nonce`. */
  signIn(options: { nonce: string }): Promise<AppleCredential | null>;
}

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  signIn(): Promise<GoogleCredential | null>;
}

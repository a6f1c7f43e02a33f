export const SAMPLE_ACCOUNTS: { email: string; handle: string; displayName: string }[] = [];

export const accountKeys = {
  handleAvailability: (handle: string) => ['accounts', 'handleAvailability', handle] as const,
};

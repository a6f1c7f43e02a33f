export type CompanionParams = {
  Companion: undefined;
};

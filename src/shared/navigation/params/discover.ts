export type DiscoverParams = {
  SuggestedPeople: undefined;
};

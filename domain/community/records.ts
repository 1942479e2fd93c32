export interface CommunityCollections {
  wordFilter: { words: string[] };
}

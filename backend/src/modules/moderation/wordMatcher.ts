// Scripts without spaces between words are split into characters, so that a phrase matches anywhere.
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const TOKEN_PATTERN = new RegExp(
  String.raw`[${UNSPACED_SCRIPTS}\p{Extended_Pictographic}]|(?:(?![${UNSPACED_SCRIPTS}])[\p{L}\p{N}\p{M}])+`,
  'gu',
);
// Latin accents, Arabic vowel signs and tatweel, and invisible characters.
const IGNORED_PATTERN = /[\u0300-\u036f\u064b-\u065f]|\u0640|\p{Default_Ignorable_Code_Point}/gu;

function tokenizeText(text: string): string[] {
  const foldedText = text.normalize('NFKD').replace(IGNORED_PATTERN, '').normalize().toLowerCase();
  return foldedText.match(TOKEN_PATTERN) ?? [];
}

/** Equal for words that match the same texts. Empty for a word that can match nothing. */
export function getWordKey(word: string): string {
  return tokenizeText(word).join(' ');
}

interface TrieNode {
  children: Map<string, TrieNode>;
  word?: string;
}

/** Finds whole words and phrases, ignoring case, accents, character width and punctuation. */
export class WordMatcher {
  private readonly root: TrieNode = { children: new Map() };

  constructor(words: string[]) {
    for (const word of words) {
      let node = this.root;
      for (const token of tokenizeText(word)) {
        const child = node.children.get(token) ?? { children: new Map() };
        node.children.set(token, child);
        node = child;
      }
      node.word = word;
    }
  }

  findMatches(text: string): string[] {
    const matches = new Set<string>();
    let partialMatches: TrieNode[] = [];
    for (const token of tokenizeText(text)) {
      partialMatches = [this.root, ...partialMatches].flatMap(
        node => node.children.get(token) ?? [],
      );
      for (const { word } of partialMatches) if (word) matches.add(word);
    }
    return [...matches].sort();
  }
}

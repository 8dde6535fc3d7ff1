import type { Random } from './random';

interface Language {
  readonly share: number;
  readonly space: string;
  readonly stop: string;
  syllable(random: Random): string;
}

const VOCABULARY = 30_000;
const CORPUS_LENGTH = 3_000_000;

/** Each letter is repeated in step with how often the language uses it. */
function alphabetic(
  share: number,
  consonants: string,
  vowels: string,
): Language {
  return {
    share,
    space: ' ',
    stop: '.',
    syllable: random =>
      (random.chance(0.85) ? random.pick(consonants) : '') +
      random.pick(vowels) +
      (random.chance(0.6) ? random.pick(consonants) : ''),
  };
}

const KANA_AND_HAN = Array.from({ length: 3000 }, (_, index) =>
  String.fromCharCode(
    index < 80 && index % 2 ? 0x3042 + index : 0x4e00 + index * 5,
  ),
);

const LANGUAGES: readonly Language[] = [
  alphabetic(
    75,
    'tttttttttnnnnnnnsssssshhhhhhrrrrrrddddllllcccmmwwffggyyppbbvkxqj',
    'eeeeeeeeeeeeaaaaaaaaoooooooiiiiiiiuuu',
  ),
  alphabetic(
    12,
    'nnnnnnnnsssssssrrrrrrrttttttllllldddddcccmmmhhppggbbfvqzñçß',
    'eeeeeeeeeeeeeeaaaaaaaaiiiiiiiooooouuuuuééèáíóäöü',
  ),
  alphabetic(
    7,
    'нннннннттттттсссссрррррввввллллкккмммдддппгзбчйхжш',
    'ооооооооооееееееееааааааааиииииииуууяяыыю',
  ),
  {
    share: 6,
    space: '',
    stop: '。',
    syllable: random => random.zipf(KANA_AND_HAN),
  },
];

/** Gives text of exactly this length, in one language. */
export type Writer = (length: number) => string;

/** Made-up languages with the word frequencies of real ones. Each call picks one, by its share of the notes. */
export function createProse(random: Random): () => Writer {
  const writers = LANGUAGES.flatMap(language => {
    const corpus = corpusOf(language, random);
    const write: Writer = length => {
      const start = random.between(0, corpus.length - length);
      return corpus.slice(start, start + length);
    };
    return Array<Writer>(language.share).fill(write);
  });
  return () => random.pick(writers);
}

function corpusOf(language: Language, random: Random): string {
  const vocabulary = Array.from({ length: VOCABULARY }, (_, rank) => {
    const syllables = rank < 100 ? 1 : random.between(2, rank < 3000 ? 3 : 4);
    return Array.from({ length: syllables }, () =>
      language.syllable(random),
    ).join('');
  });
  const sentences = [];
  for (let length = 0; length < (CORPUS_LENGTH * language.share) / 100;) {
    const words = Array.from({ length: random.between(4, 18) }, () =>
      random.zipf(vocabulary),
    ).join(language.space);
    const end = language.stop + (random.chance(0.3) ? '\n' : language.space);
    sentences.push(words.charAt(0).toUpperCase() + words.slice(1) + end);
    length += words.length + end.length;
  }
  return sentences.join('');
}

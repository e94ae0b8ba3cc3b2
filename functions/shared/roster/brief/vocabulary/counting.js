const numbered = (words, step) => words.split(/,\s+/).map((word, place) => [(place + 1) * step, word]);

/** A table of number words, from a language's count by ones and its count by tens. */
export const countedOut = (ones, tens) => Object.fromEntries([...numbered(ones, 1), ...numbered(tens, 10)]);

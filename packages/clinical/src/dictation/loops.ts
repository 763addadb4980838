const LONGEST_PHRASE = 40;

/** People do repeat a word or two ("no, no, no"), but not a long phrase three times running. */
const isLoop = (phraseLength: number, times: number) =>
  times >= (phraseLength < 4 ? 6 : 3);

/** Speech recognisers can stick on a phrase. Keeps its first saying and cuts the rest. */
export function cutLoops(text: string): { text: string; looped: boolean } {
  const said = text.split(/(?<=\s)(?=\S)/);
  const plain = said.map((word) =>
    word.toLowerCase().replace(/[^\p{L}\d]/gu, ''),
  );
  const kept: string[] = [];
  for (let at = 0; at < said.length;) {
    const { phraseLength, length } = loopAt(plain, at) ?? {
      phraseLength: 1,
      length: 1,
    };
    kept.push(...said.slice(at, at + phraseLength));
    at += length;
  }
  const looped = kept.length < said.length;
  return { text: looped ? kept.join('').trimEnd() : text, looped };
}

function loopAt(words: string[], start: number) {
  for (let phraseLength = 1; phraseLength <= LONGEST_PHRASE; phraseLength++) {
    let end = start + phraseLength;
    while (end < words.length && words[end] === words[end - phraseLength])
      end++;
    const times = Math.floor((end - start) / phraseLength);
    if (!isLoop(phraseLength, times)) continue;
    // A part of the phrase at the very end is the loop cut short. Elsewhere it begins something new.
    return {
      phraseLength,
      length: end === words.length ? end - start : times * phraseLength,
    };
  }
  return undefined;
}

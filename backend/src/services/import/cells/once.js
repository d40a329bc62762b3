const REMEMBERED = 20000;

// A cell is a slice of a whole block of the file, and would keep all of it in memory.
export const detached = structuredClone;

// A column repeats a few dates or words, so each is worked out once.
export function oncePerValue(read) {
  const known = new Map();
  return cell => {
    let answer = known.get(cell);
    if (answer === undefined) {
      if (known.size >= REMEMBERED) {
        known.clear();
      }
      answer = read(cell);
      known.set(detached(cell), answer);
    }
    return answer;
  };
}

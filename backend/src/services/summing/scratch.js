// Working memory that calls share, since fresh pages cost more than the summing.
// It starts zeroed, and is good until the next call asks for it.
export function scratchOf(Type) {
  let array = new Type(0);
  return length => {
    if (array.length < length) {
      array = new Type(2 ** Math.ceil(Math.log2(length)));
    }
    return array;
  };
}

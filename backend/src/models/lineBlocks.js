export const rebuildTouchedBlocks = () => {};

// A browser's sheet stays in the tree of its screen.
export { Fragment as SheetHost } from 'react';

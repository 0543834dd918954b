/** A phone has all its code at hand. The browser's version fetches this after the first screen. */
export { BottomSheets as LazyBottomSheets } from './bottom-sheets'
